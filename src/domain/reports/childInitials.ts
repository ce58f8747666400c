import { getInitial, PARENTS } from '../people';
import type { Names } from '../recordDefinition';
import { foldText } from '../text';

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul put no space after a name, so each character is a token.
const TOKEN_PATTERN =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af]|(?:(?![\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff\uac00-\ud7af])\p{L}\p{M}*)+|\d+/gu;
const NAME_SEPARATOR_PATTERN = /^[ \u00a0_'’-]?$|^\. ?$/;

/** `text.slice(start, end)` is a child's name, or one word of it. */
export type NameMatch = { start: number; end: number; initials: string };

function splitWords(name: string): string[] {
  return name.split(/[\s-]+/).filter((word) => /[\p{L}\d]/u.test(word));
}

function formatInitials(name: string): string {
  const initials = splitWords(name).map((word) => `${getInitial(word.replace(/^[^\p{L}\d]+/u, ''))}.`);
  return initials.join('') || getInitial(name);
}

/** Returns each child's initials by person id. Children with the same initials are numbered: "M.1" and "M.2". */
export function abbreviateChildNames(children: Names['children']): Names['children'] {
  const entries = Object.entries(children).map(([id, name]) => ({ id, initials: formatInitials(name) }));
  return Object.fromEntries(
    entries.map((entry) => {
      const duplicates = entries.filter(({ initials }) => initials === entry.initials);
      return [entry.id, duplicates.length > 1 ? `${entry.initials}${duplicates.indexOf(entry) + 1}` : entry.initials];
    }),
  );
}

/**
 * Returns each full name and each word of a name, with and without separators, longest first. A word that siblings
 * share keeps its own initial. A later word that a parent shares is the family name, which is printed anyway.
 */
function listNamePatterns(names: Names): { tokens: string[]; initials: string }[] {
  const initialsById = abbreviateChildNames(names.children);
  const hasWord = (name: string, word: string): boolean => splitWords(foldText(name)).includes(foldText(word));
  const children = Object.entries(names.children).map(([id, text]) => ({ text, initials: initialsById[id] ?? '' }));
  const isSiblingWord = (word: string): boolean => children.filter(({ text }) => hasWord(text, word)).length > 1;
  const isParentWord = (word: string): boolean => PARENTS.some((parent) => hasWord(names[parent], word));
  const words = children.flatMap(({ text, initials }) =>
    splitWords(text)
      .filter((word, index) => /\p{L}.*\p{L}/u.test(word) && (index === 0 || !isParentWord(word)))
      .map((word) => ({ text: word, initials: isSiblingWord(word) ? formatInitials(word) : initials })),
  );
  return [...children, ...words]
    .map(({ text, initials }) => ({ tokens: (text.match(TOKEN_PATTERN) ?? []).map(foldText), initials }))
    .filter(({ tokens }) => tokens.length > 0)
    .flatMap((pattern) => [pattern, { ...pattern, tokens: [pattern.tokens.join('')] }])
    .sort((first, second) => second.tokens.length - first.tokens.length);
}

/** Returns a function that finds the children's names as whole words, ignoring case and accents. */
export function createNameFinder(names: Names): (text: string) => NameMatch[] {
  const allPatterns = listNamePatterns(names);
  return (text) => {
    const foldedText = foldText(text);
    const patterns = allPatterns.filter(({ tokens }) => tokens.every((token) => foldedText.includes(token)));
    if (patterns.length === 0) return [];

    let previousEnd = 0;
    const tokens = Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: token, index: start }) => {
      const isAdjacent = NAME_SEPARATOR_PATTERN.test(text.slice(previousEnd, start));
      previousEnd = start + token.length;
      return { start, end: previousEnd, foldedToken: foldText(token), isAdjacent };
    });
    const matches: NameMatch[] = [];
    tokens.forEach(({ start }, index) => {
      if (start < (matches.at(-1)?.end ?? 0)) return;
      const pattern = patterns.find((candidate) =>
        candidate.tokens.every((expectedToken, offset) => {
          const token = tokens[index + offset];
          return token?.foldedToken === expectedToken && (offset === 0 || token.isAdjacent);
        }),
      );
      const lastToken = pattern && tokens[index + pattern.tokens.length - 1];
      if (lastToken) matches.push({ start, end: lastToken.end, initials: pattern.initials });
    });
    return matches;
  };
}
