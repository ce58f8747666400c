import { familySchema } from '../../src/domain/family';
import { sanitizeFileName } from '../../src/domain/fileNames';
import { abbreviateParentNames, personFormSchema } from '../../src/domain/people';

test.each([
  ['Sam', 'Jordan', 'S', 'J'],
  ['Jamie', 'jordan', 'Ja', 'Jo'],
  ['Chris A', 'Chris B', 'Ca', 'Cb'],
  ['Ann Marie', 'Annmarie', 'A1', 'A2'],
])('abbreviateParentNames distinguishes %s from %s', (me, coparent, expectedMe, expectedCoparent) => {
  expect(abbreviateParentNames({ me, coparent })).toEqual({ me: expectedMe, coparent: expectedCoparent });
});

test('familySchema trims names and turns a blank child row into null', () => {
  expect(
    familySchema.parse({ myName: ' Sam ', coparentName: 'Jordan  Lee', children: [{ name: ' ' }, { name: 'Mia' }] }),
  ).toEqual({
    myName: 'Sam',
    coparentName: 'Jordan Lee',
    children: [{ name: null }, { name: 'Mia' }],
  });
});

test.each([
  ['Reçu école.pdf', 'Reçu école.pdf'],
  ['../../evenkeel.db', '_.._evenkeel.db'],
  ['a\\b:c\n50%#1.png', 'a_b_c_50__1.png'],
  ['CON.txt', '_CON.txt'],
  ['..', 'file'],
  [`${'😡'.repeat(300)}.jpg`, `${'😡'.repeat(56)}.jpg`],
])('sanitizeFileName case %# yields one valid path segment', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test.each([' 2018 ', '２０１８', '٢٠١٨', '۲۰۱۸'])('personFormSchema parses the birthYear "%s" as 2018', (birthYear) => {
  expect(personFormSchema.parse({ name: 'Mia', role: 'child', birthYear }).birthYear).toBe(2018);
});
