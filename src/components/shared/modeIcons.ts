import type { PlanMode } from '../../types/models';
import type { IconName } from './Icon';

export const MODE_ICONS: Record<PlanMode, IconName> = {
  sip: 'water-outline',
  stepup: 'trending-up-outline',
  lumpsum: 'cash-outline',
  goal: 'flag-outline',
};
