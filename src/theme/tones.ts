import type { ColorName } from './colors';

/** The tinted colour pairs of badges, icon tiles and notices. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  gain: { foreground: 'gain', background: 'gainContainer' },
  milestone: { foreground: 'milestoneText', background: 'milestoneContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'secondaryText', background: 'surfaceVariant' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

/** A gain is green. A loss is neutral, never red. */
export function getChangeTone(change: number): Tone {
  return change > 0 ? 'gain' : 'neutral';
}

export function getChangeColor(change: number): ColorName {
  return TONES[getChangeTone(change)].foreground;
}
