import type { ComponentType } from 'react';

export type AdLoadResult = 'loaded' | 'failed' | 'timeout';

export interface AdBanner {
  load(personalised: boolean): Promise<AdLoadResult>;
  /** Draws the ad that `load` last loaded. */
  AdView: ComponentType;
}
