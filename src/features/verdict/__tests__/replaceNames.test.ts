import { replaceNames } from '../replaceNames';

it.each([
  ['any letter case', ['Jamie', 'Riley'], 'JAMIE’s pan, riley’s sink', 'A’s pan, B’s sink'],
  ['whole words only', ['Al', 'Bo'], 'Al also thanked Bo', 'A also thanked B'],
  ['a name inside the other name', ['Ann', 'Ann Lee'], 'Ann Lee met Ann', 'B met A'],
  ['attached Korean particles', ['민수', '지은'], '민수는 지은에게', 'A는 B에게'],
  ['regular expression syntax', ['J.(', '$&'], 'J.( and $&', 'A and B'],
])('handles %s', (_description, [firstName, secondName], text, expectedText) => {
  const aliases = new Map([
    [firstName, 'A'],
    [secondName, 'B'],
  ]);

  expect(replaceNames(text, aliases)).toBe(expectedText);
});
