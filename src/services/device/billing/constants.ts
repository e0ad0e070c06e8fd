/** The same id in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'boond_pro';

/** For store requests that show no UI. */
export const REQUEST_TIMEOUT_MS = 15_000;
