type TextVariantStyle = {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
};

const FONT_FAMILIES = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
};

function defineVariant(fontSize: number, weight: keyof typeof FONT_FAMILIES, lineHeight: number): TextVariantStyle {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight };
}

export const TEXT_VARIANTS = {
  amount: defineVariant(34, 700, 41),
  display: defineVariant(26, 700, 32),
  detailTitle: defineVariant(22, 700, 28),
  sheetTitle: defineVariant(20, 700, 26),
  cardTitle: defineVariant(18, 700, 24),
  emptyTitle: defineVariant(18, 600, 24),
  sectionTitle: defineVariant(17, 700, 22),
  headerTitle: defineVariant(17, 600, 22),
  rowTitle: defineVariant(16, 600, 21),
  body: defineVariant(16, 400, 23),
  bodyMedium: defineVariant(16, 500, 22),
  link: defineVariant(15, 600, 20),
  label: defineVariant(14, 600, 19),
  supporting: defineVariant(14, 500, 20),
  caption: defineVariant(13, 500, 18),
  captionStrong: defineVariant(13, 600, 18),
  small: defineVariant(12, 600, 16),
  tiny: defineVariant(11, 600, 14),
  groupLabel: { ...defineVariant(12, 600, 16), letterSpacing: 0.5, textTransform: 'uppercase' },
  overline: { ...defineVariant(11, 600, 15), letterSpacing: 0.5, textTransform: 'uppercase' },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
