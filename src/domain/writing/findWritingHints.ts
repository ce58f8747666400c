import { capitalizeText } from '../text';
import { WORD_LISTS } from './wordLists';

export type WritingHint = { kind: keyof typeof WORD_LISTS; phrase: string; message: string };

// An unclosed double quotation runs to the end of its line, so speech is not flagged while it is being typed.
// A straight double quote after a digit is an inch mark. A single quote opens only before a word, and closes
// only where no letter follows, which excludes apostrophes.
const QUOTED_SPEECH =
  /(?:^|\D)"(?:[^"”]*["”]|[^\n]*)|[“„«](?:[^”“"»]*[”“"»]|[^\n]*)|(?:^|[\s(:,])['‘](?=\S)(?:[^'’\n]|['’](?=[a-z]))*(?:['’]|$)/gi;

const PATTERNS = (Object.keys(WORD_LISTS) as WritingHint['kind'][]).map((kind) => {
  const alternatives = WORD_LISTS[kind].phrases.map((phrase) => phrase.replace(/ /g, '\\s+').replace(/'/g, "['’]"));
  return { kind, pattern: new RegExp(`\\b(?:${alternatives.join('|')})\\b`, 'i') };
});

/** Returns the first match of each word list outside quoted speech. */
export function findWritingHints(text: string): WritingHint[] {
  const unquotedText = text.replace(QUOTED_SPEECH, ' | ');
  return PATTERNS.flatMap(({ kind, pattern }) => {
    const phrase = pattern.exec(unquotedText)?.[0];
    if (!phrase) return [];
    return { kind, phrase, message: `“${capitalizeText(phrase)}” ${WORD_LISTS[kind].advice}` };
  });
}
