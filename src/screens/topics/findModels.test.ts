import { findModels } from './findModels';

test.each([
  ['tax', 'en', 'competitive-market'],
  ['DEADWEIGHT', 'en', 'monopoly'],
  ['Nash', 'en', 'static-game'],
  ["prisoner's dilemma", 'en', 'static-game'],
  ['cobb douglas', 'en', 'cobb-douglas-utility'],
  ['oligopoly', 'en', 'stackelberg'],
  ['eleccion', 'es', 'intertemporal-choice'],
  ['hoechstpreis', 'de', 'competitive-market'],
  ['aussenhandel', 'de', 'trade'],
] as const)('%s in %s finds %s', (query, locale, id) => expect(findModels(query, locale)).toContain(id));

test('a match by name comes first, and nonsense finds nothing', () => {
  expect([findModels('tariff', 'en'), findModels('zzz', 'en')]).toEqual([['two-part-tariff', 'trade'], []]);
});
