import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';

export const FONT_ASSETS = { Figtree_400Regular, Figtree_600SemiBold };

/** One family per weight: Android does not select a loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;
export type FontWeightName = keyof typeof FONT_FAMILIES;

const { regular, semibold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: semibold, fontSize: 46, lineHeight: 52, letterSpacing: -1 },
  largeAmount: { fontFamily: semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  screenTitle: { fontFamily: semibold, fontSize: 29, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: semibold,
    fontSize: 12.5,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** For display figures and tab labels. Other text follows the system size without a cap. */
export const CAPPED_FONT_SCALE = 1.2;

function getGlyphWidthInEm(glyph: string): number {
  if (',. ’ilt'.includes(glyph)) return 0.27;
  return 'mwMW%—'.includes(glyph) ? 0.9 : 0.63;
}

/** An upper estimate of the width of a figure in tabular Figtree, per point of font size. */
export function estimateWidthInEm(text: string): number {
  let width = 0;
  for (const glyph of text) width += getGlyphWidthInEm(glyph);
  return width;
}
