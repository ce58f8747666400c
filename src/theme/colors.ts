export type Tone = 'brand' | 'secondary' | 'caution' | 'info' | 'positive' | 'critical' | 'neutral';

export type Theme = {
  colorScheme: 'light' | 'dark';
  page: string;
  surface: string;
  outline: string;
  divider: string;
  inputOutline: string;
  onSurface: string;
  onSurfaceVariant: string;
  /** Backgrounds for `onFill` text. */
  brandFill: string;
  criticalFill: string;
  onFill: string;
  scrim: string;
  cardShadow: string | undefined;
  /** For decoration and charts only: these lack the contrast that text needs. */
  decoration: { brand: string; secondary: string; caution: string };
  tones: Record<Tone, { foreground: string; container: string }>;
};

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  page: '#F0F2F5',
  surface: '#FFFFFF',
  outline: '#D1D5DB',
  divider: '#E2E8F0',
  inputOutline: '#7D8899',
  onSurface: '#111827',
  onSurfaceVariant: '#5F6572',
  brandFill: '#7156FF',
  criticalFill: '#C51A1A',
  onFill: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.45)',
  cardShadow: '0 1px 4px rgba(15, 23, 42, 0.05)',
  decoration: { brand: '#7B61FF', secondary: '#4FD1C5', caution: '#F6AD55' },
  tones: {
    brand: { foreground: '#5B3BFF', container: '#EFECFF' },
    secondary: { foreground: '#0A7168', container: '#DAF3F0' },
    caution: { foreground: '#995708', container: '#FDEFDD' },
    info: { foreground: '#1556E4', container: '#E3EBFC' },
    positive: { foreground: '#107435', container: '#E1F3E7' },
    critical: { foreground: '#C51A1A', container: '#FDE7E7' },
    neutral: { foreground: '#5F6572', container: '#F0F2F5' },
  },
};

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  page: '#111111',
  surface: '#1A1A1A',
  outline: '#2D2D2D',
  divider: '#2D2D2D',
  inputOutline: '#6B6B6B',
  onSurface: '#F7FAFC',
  onSurfaceVariant: '#A0AEC0',
  brandFill: '#2563EB',
  criticalFill: '#C51A1A',
  onFill: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  cardShadow: undefined,
  decoration: { brand: '#3B82F6', secondary: '#4FD1C5', caution: '#F6AD55' },
  tones: {
    brand: { foreground: '#6BA2F8', container: '#1F2A3B' },
    secondary: { foreground: '#4FD1C5', container: '#1F3835' },
    caution: { foreground: '#F6AD55', container: '#3D3123' },
    info: { foreground: '#B794F6', container: '#2D2440' },
    positive: { foreground: '#4ADE80', container: '#1E3526' },
    critical: { foreground: '#F87171', container: '#3B2020' },
    neutral: { foreground: '#A0AEC0', container: '#262626' },
  },
};

export const PARENT_TONES = { me: 'brand', coparent: 'secondary' } as const;

export type ForegroundColor = Tone | 'onSurface' | 'onSurfaceVariant' | 'onFill' | 'brandFill' | 'surface';

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  return color in theme.tones ? theme.tones[color as Tone].foreground : theme[color as Exclude<ForegroundColor, Tone>];
}
