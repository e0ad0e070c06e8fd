import { hex as getContrastRatio } from 'wcag-contrast';
import { DARK_THEME, LIGHT_THEME } from '../../src/theme/themes';
import { TONES } from '../../src/theme/tones';

const TEXT_COLORS = [
  'bodyText',
  'secondaryText',
  'captionText',
  'headingText',
  'amountText',
  'primary',
  'gain',
  'milestoneText',
  'error',
];

const TINTED_PAIRS = [
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['amountText', 'primaryContainer'],
  ['onInverseSurface', 'inverseSurface'],
  ['inverseAction', 'inverseSurface'],
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['secondaryText', background],
  ]),
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_, { colors, backgroundGradient, summaryGradient }) => {
  const backgrounds = [
    colors.background,
    colors.surface,
    colors.surfaceVariant,
    ...backgroundGradient,
    ...summaryGradient,
  ];

  it.each(TEXT_COLORS)('gives %s a contrast of 4.5:1 on every plain background', (name) => {
    const ratios = backgrounds.map((background) => getContrastRatio(colors[name], background));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TINTED_PAIRS)('gives %s a contrast of 4.5:1 on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
