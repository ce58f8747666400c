// Combining diacritics (Latin, Greek, Cyrillic), Hebrew and Arabic vowel points, and invisible format characters.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

// Characters that NFKD does not decompose, mapped to what a plain keyboard produces.
const CHARACTER_FOLDS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Folds case, accents and typographic punctuation. Applied to both the search index and the query. */
export function foldText(text: string): string {
  return collapseWhitespace(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, '')
      .replace(FOLDED_CHARACTERS, (character) => CHARACTER_FOLDS[character] ?? character),
  );
}

function normalizeLabel(label: string): string {
  return collapseWhitespace(label.normalize('NFKC')).replace(/[‘’]/g, "'").toLowerCase();
}

/** Ignores case, surrounding and repeated whitespace, and Unicode composition. Accents are significant. */
export function isSameLabel(first: string, second: string): boolean {
  return normalizeLabel(first) === normalizeLabel(second);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `count` followed by the matching noun form, e.g. "1 day" or "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats a non-negative duration exactly, e.g. "1 day 2 hours 5 minutes". */
export function formatDuration(totalMinutes: number): string {
  const units: [number, string][] = [
    [Math.floor(totalMinutes / 1440), 'day'],
    [Math.floor(totalMinutes / 60) % 24, 'hour'],
    [totalMinutes % 60, 'minute'],
  ];
  const parts = units.filter(([count]) => count > 0).map(([count, unit]) => formatCount(count, unit));
  return parts.join(' ') || '0 minutes';
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < 1024) return formatCount(byteCount, 'byte');
  if (byteCount < 1024 ** 2) return `${Math.round(byteCount / 1024)} KB`;
  if (byteCount < 1024 ** 3) return `${Number((byteCount / 1024 ** 2).toFixed(1))} MB`;
  return `${Number((byteCount / 1024 ** 3).toFixed(1))} GB`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Compares by code unit, which is chronological for LocalDate values. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
