export type CompanionMood = 'idle' | 'excited' | 'thinking' | 'celebrating' | 'sleeping';

const RAISED_ARMS = 'M27 74q-12-5-15-19M93 74q12-5 15-19';
const LOWERED_ARMS = 'M27 78q-9 4-11 13M93 78q9 4 11 13';

/** Coordinates are in the drawing's 120 × 120 view box. */
export const POSES: Record<CompanionMood, { tiltDegrees: number; armsPath: string }> = {
  idle: { tiltDegrees: 0, armsPath: 'M27 78q-9 4-11 13M93 80q9-1 12-9' },
  excited: { tiltDegrees: 0, armsPath: RAISED_ARMS },
  thinking: { tiltDegrees: -4, armsPath: LOWERED_ARMS },
  celebrating: { tiltDegrees: -8, armsPath: RAISED_ARMS },
  sleeping: { tiltDegrees: 4, armsPath: LOWERED_ARMS },
};

export const VIEW_BOX = '0 0 120 120';
