import { getTagKey, normalizeTagName } from './tagName';

test.each([
  ['  Beach ', 'beach'],
  ['#Beach', 'beach'],
  ['road \t trip', 'road trip'],
  ['Cafe\u0301', 'café'],
  ['#', ''],
])('normalizeTagName(%j) is %j', (input, expected) => {
  expect(normalizeTagName(input)).toBe(expected);
});

test.each([
  ['Café', 'cafe.'],
  ['road-trip', 'road trip'],
  ['mom’s', "mom's"],
  ['straße', 'strasse'],
])('%j and %j are one tag', (first, second) => {
  expect(getTagKey(first)).toBe(getTagKey(second));
});

test.each([
  ['🌊', '🌋'],
  ['!', '?'],
  ['かき', 'かぎ'],
])('%j and %j are different tags', (first, second) => {
  expect(getTagKey(first)).not.toBe(getTagKey(second));
});
