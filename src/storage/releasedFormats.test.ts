import { solve } from '../solver';
import { createDesk } from '../state/createDesk';
import { createSettingsStore } from '../state/createSettingsStore';
import { dismissToast } from '../state/toasts';
import { launch, MARKET, storedList } from '../testing/savedFixtures';
import { createMemoryStore } from './memoryStore';
import { isSameProblem } from './sameProblem';
// What a release stored. Never edit a sample: every later release must open it whole.
import version1 from './samples/version1.json';

afterEach(dismissToast);

test('version 1 opens whole, solves, fills its forms, and is written back unchanged', async () => {
  const storage = createMemoryStore({
    saved: JSON.stringify(version1.saved),
    settings: JSON.stringify(version1.settings),
  });
  const settings = createSettingsStore(storage, 'en');
  await settings.getState().load();
  expect(settings.getState()).toMatchObject({ decimals: 4, locale: 'de', showChart: false });

  const saved = await launch(storage);
  expect(saved.entries.map(({ problem }) => problem)).toEqual(version1.saved);
  expect(saved.entries.filter(({ problem }) => solve(problem!).headline.length > 0)).toHaveLength(28);
  const desk = createDesk(saved.store, settings);
  for (const { key, problem } of saved.entries) {
    const { reading } = desk.hand(desk.open(key, problem!)).getState();
    expect([problem!.title, isSameProblem(reading.problem!, problem!)]).toEqual([problem!.title, true]);
  }
  await saved.add('new', 'New', MARKET);
  expect(storedList(storage).slice(1)).toEqual(version1.saved);
});
