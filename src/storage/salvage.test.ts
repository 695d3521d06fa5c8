import * as fc from 'fast-check';

import { record } from '../testing/savedFixtures';
import { readPasted } from './pastedProblems';
import { wholeRecordsIn } from './salvage';

const awkward = fc.string({ unit: fc.constantFrom(...'{}[]":,\\ a'), maxLength: 8 });

test('wherever a text is damaged, every record that the damage missed is found', () => {
  fc.assert(
    fc.property(fc.array(awkward, { minLength: 1 }), fc.nat(), fc.nat(400), awkward, (titles, place, length, junk) => {
      const records = titles.map((title, order) => record(`id${order}`, order, { title }));
      const text = JSON.stringify(records);
      const start = place % text.length;
      const missed = records.filter((each) => {
        const own = JSON.stringify(each);
        return text.indexOf(own) + own.length <= start || text.indexOf(own) >= start + length;
      });
      const found = wholeRecordsIn(text.slice(0, start) + junk + text.slice(start + length));
      expect(found).toEqual(expect.arrayContaining(missed));
    }),
    { numRuns: 1000 },
  );
});

const list = [record('a', 0), record('b', 1)];
const copied = JSON.stringify(list);

test('a list that was turned into a JSON string is found inside it', () => {
  expect(wholeRecordsIn(JSON.stringify(copied))).toEqual(list);
});

test.each(
  [
    ['as copied', copied, 2, undefined],
    ['inside an email', `Hi [Ann],\n\n${copied}\n\nSent from my phone`, 2, undefined],
    ['wrapped into lines', copied.replace(/.{76}/g, '$&\r\n'), 2, undefined],
    ['indented', JSON.stringify(list, null, 2), 2, undefined],
    ['cut off', copied.slice(0, -20), 1, 'incomplete'],
    [
      'with a record of an unknown model',
      JSON.stringify([...list, record('c', 2, { modelId: 'x' })]),
      2,
      'someInvalid',
    ],
    ['of other words', 'Qd = 120 − 4P', 0, 'noProblems'],
    ['of other JSON', '[{"id": 1}, null]', 0, 'noProblems'],
    ['of nothing but opening braces', '{"a":'.repeat(200_000), 0, 'noProblems'],
    ['past the limit', copied.padEnd(1_000_001), 0, 'tooLong'],
  ].map(([name, ...rest]) => ({ name, rest })),
)('a pasted text $name', ({ rest: [text, count, fault] }) => {
  const read = readPasted(text as string);
  expect([read.entries.map(({ problem }) => problem), read.fault]).toEqual([list.slice(0, count as number), fault]);
});
