import { createNameRedactor } from '../../src/domain/reports/nameRedaction';

function createRedactor(childNames, keptNameKeys = []) {
  return createNameRedactor({ me: 'Sam Rivera', coparent: 'Jordan', children: { ...childNames } }, keptNameKeys);
}

test.each([
  [['Mia'], 'Mia’s bag, MIA and mia. Miami, Amia', '[M.]’s bag, [M.] and [M.]. Miami, Amia'],
  [['Mia'], 'IMG_mia2.jpg', 'IMG_[M.]2.jpg'],
  [['Mia'], '❤️Mia和Mia', '❤️[M.]和[M.]'],
  [['José'], 'Jose, Jose\u0301 and JOSÉ; Joseph', '[J.], [J.] and [J.]; Joseph'],
  [['Mia', 'Max'], 'Max pushed Mia', '[M.2] pushed [M.1]'],
  [['Mia Rivera'], 'Mia Rivera, Mia and Ms. Rivera', '[M.R.], [M.R.] and Ms. Rivera'],
  [['Mia Lee', 'Tom Lee'], 'Tom and the Lee twins', '[T.L.] and the [L.] twins'],
  [['Mary-Jane'], 'Mary Jane, mary-jane, Mary', '[M.J.], [M.J.], [M.J.]'],
  [["D'Andre"], 'D’Andre and DAndre got a D', '[D.] and [D.] got a D'],
  [['Миша'], 'миша и Мишка', '[М.] и Мишка'],
  [['小明'], '今天小明迟到了', '今天[小.]迟到了'],
  [['민준'], '민준이가 울었다', '[민.]이가 울었다'],
  [['ゆうが'], 'ゆうがは泣いた', '[ゆ.]は泣いた'],
  [['Leo (jr)'], 'Leo $& a.b', '[L.J.] $& a.b'],
])('children %j in %j become %j', (childNames, text, expectedText) => {
  expect(createRedactor(childNames).redactText(text, 'record')).toBe(expectedText);
});

test('a kept occurrence stays as typed, but not in another record or after its passage is edited', () => {
  const text = 'Will said he will come.';
  const { redactText, occurrences } = createRedactor(['Will']);
  expect(redactText(text, 'first')).toBe('[W.] said he [W.] come.');

  const reviewed = createRedactor(['Will'], [[...occurrences.keys()][1]]);

  expect(reviewed.redactText(text, 'first')).toBe('[W.] said he will come.');
  expect(reviewed.redactText(text, 'second')).toBe('[W.] said he [W.] come.');
  expect(reviewed.redactText('Then I asked will again.', 'first')).toBe('Then I asked [W.] again.');
});
