import { FREE_CAPS } from './limits';

interface Usage {
  savedPlanCount: number;
  trackedSipCount: number;
}

const HOUSE_ADS = {
  compare: 'Compare plans side by side',
  moreSips: 'Track every SIP you run',
  morePlans: 'Save plans without a limit',
  noAds: 'Plan without the ads',
};

/** Pass `usage` only with the user's consent. With null the ads follow a fixed rotation. */
export function selectHouseAd(rotationIndex: number, usage: Usage | null): string {
  if (usage === null) {
    const rotation = Object.values(HOUSE_ADS);
    return rotation[rotationIndex % rotation.length] ?? HOUSE_ADS.noAds;
  }
  if (usage.trackedSipCount >= FREE_CAPS.trackedSips - 1) return HOUSE_ADS.moreSips;
  if (usage.savedPlanCount >= FREE_CAPS.savedPlans - 2) return HOUSE_ADS.morePlans;
  return usage.savedPlanCount >= 2 ? HOUSE_ADS.compare : HOUSE_ADS.noAds;
}
