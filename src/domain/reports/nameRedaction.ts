import type { Names } from '../recordDefinition';
import { createNameFinder } from './childInitials';

const CONTEXT_LENGTH = 40;

/** One occurrence of a child's name, with the text around it. */
export type NameOccurrence = {
  /** Equal for the same passage wherever one source prints it. Editing the passage changes it. */
  key: string;
  sourceId: string;
  textBefore: string;
  name: string;
  textAfter: string;
  replacement: string;
};

/** `sourceId` identifies the record, or the part of the first page, that `text` belongs to. */
export type RedactText = (text: string, sourceId: string) => string;

/**
 * Returns a function that replaces each child's name with bracketed initials, except for the occurrences in
 * `keptNameKeys`. `occurrences` collects every occurrence that it has seen, by key.
 */
export function createNameRedactor(
  names: Names,
  keptNameKeys: readonly string[],
): { redactText: RedactText; occurrences: Map<string, NameOccurrence> } {
  const findNames = createNameFinder(names);
  const keptKeys = new Set(keptNameKeys);
  const occurrences = new Map<string, NameOccurrence>();

  function redactText(text: string, sourceId: string): string {
    let result = '';
    let offset = 0;
    for (const { start, end, initials } of findNames(text)) {
      const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
      const after = text.slice(end, end + CONTEXT_LENGTH);
      const name = text.slice(start, end);
      const key = JSON.stringify([sourceId, before, name, after]);
      const replacement = `[${initials}]`;
      const textBefore = start > CONTEXT_LENGTH ? before.replace(/^\S{0,12}/u, '…') : before;
      const textAfter = end + CONTEXT_LENGTH < text.length ? after.replace(/\S{0,12}$/u, '…') : after;
      occurrences.set(key, { key, sourceId, textBefore, name, textAfter, replacement });
      result += text.slice(offset, start) + (keptKeys.has(key) ? name : replacement);
      offset = end;
    }
    return result + text.slice(offset);
  }

  return { redactText, occurrences };
}
