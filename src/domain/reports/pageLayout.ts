/** All lengths are PDF points. */
export type PageLayout = {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
};

// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

// 14 mm, plus the height of the stamped header and footer.
const MARGINS = { top: 48, right: 40, bottom: 60, left: 40 };

/** Returns Letter or A4. The sizes are whole points, because expo-print takes integers on Android. */
export function getPageLayout(regionCode: string | null): PageLayout {
  const size = LETTER_REGIONS.includes(regionCode ?? '') ? { width: 612, height: 792 } : { width: 595, height: 842 };
  return { ...size, margins: MARGINS };
}

export function getContentWidth({ width, margins }: PageLayout): number {
  return width - margins.left - margins.right;
}
