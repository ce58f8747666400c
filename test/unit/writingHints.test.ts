import { INCIDENT_CATEGORIES } from '../../src/domain/options/incidentCategories';
import { findWritingHints } from '../../src/domain/writing/findWritingHints';

test.each([
  ['He is ALWAYS late', ['ALWAYS']],
  ['A narcissist who did it on\npurpose and never calls', ['never', 'narcissist', 'on\npurpose']],
  ['She doesn’t care', ['doesn’t care']],
  ["The kids' bags weren't packed, as usual", ['as usual']],
  ['A 2" bruise. He is a liar.', ['liar']],
  ['He said "sorry" but he always does', ['always']],
  ['He said "sorry\nIt always happens', ['always']],
  ['We met in the hallways; nevertheless it was familiar', []],
  ['He said "you are always crazy"', []],
  ['He said “you’re a liar” and left', []],
  ["She said 'you don't care, you never did' twice", []],
  ['She said ‘never again’.', []],
  ['Er schrieb „always“ und «never»', []],
  ['"First line\nyou never listen"', []],
  ['He said "you never', []],
])('findWritingHints(%j) finds %j', (text, expectedPhrases) => {
  expect(findWritingHints(text).map((hint) => hint.phrase)).toEqual(expectedPhrases);
});

test.each(Object.entries(INCIDENT_CATEGORIES))(
  'category %s has at least six scenarios that trigger no hint',
  (_key, { scenarios }) => {
    expect(new Set(scenarios).size).toBeGreaterThanOrEqual(6);
    expect(scenarios.flatMap(findWritingHints)).toEqual([]);
  },
);
