import { createMemoryStore } from '../storage/memoryStore';
import { readPasted } from '../storage/pastedProblems';
import { serialise } from '../storage/savedFile';
import { launch, MARKET, record, storageWith, storedList, storedTitles, toast } from '../testing/savedFixtures';
import { useToasts } from './toasts';

beforeEach(() => {
  jest.useFakeTimers();
  useToasts.setState({ current: undefined, undo: undefined });
});
afterEach(() => jest.clearAllTimers());

function cut(storage, characters = 1) {
  const text = storage.contents.get('saved').slice(0, -characters);
  storage.contents.set('saved', text);
  return text;
}

const keysOf = (storage) => [...storage.contents.keys()];

describe('damage while the app is open', () => {
  test('is copied, and the list in memory is written back whole', async () => {
    const storage = storageWith('a', 'b');
    const saved = await launch(storage);
    const text = cut(storage);
    await saved.rename('a', 'renamed');
    expect([saved.shown(), storedTitles(storage), toast()]).toEqual([['renamed', 'b'], ['renamed', 'b'], 'Renamed']);
    expect(storage.contents.get('saved-corrupt-1')).toBe(text);
    await saved.recover();
    expect([storedTitles(storage), toast()]).toEqual([['renamed', 'b'], 'No whole problem was missing']);
  });

  test('is mended as soon as it is noticed', async () => {
    const storage = storageWith('a', 'b');
    const saved = await launch(storage);
    cut(storage, 50);
    await saved.load();
    expect(storedTitles(storage)).toEqual(['a', 'b']);
  });

  test('a list that has vanished is written back with the next change', async () => {
    const storage = storageWith('a', 'b');
    const saved = await launch(storage);
    storage.contents.clear();
    await saved.rename('a', 'renamed');
    expect([storedTitles(storage), saved.state().isDamaged]).toEqual([['renamed', 'b'], false]);
  });
});

describe('damage at launch', () => {
  test('300 whole records come back as they were, and the offer ends', async () => {
    const storage = storageWith(...Array.from({ length: 300 }, (_, index) => `problem ${index}`));
    const before = storedList(storage);
    cut(storage);
    const saved = await launch(storage);
    expect([saved.shown(), saved.isDamaged]).toEqual([[], true]);
    await saved.recover();
    expect([storedList(storage), toast()]).toEqual([before, 'Problems recovered: 300']);
    expect([saved.state().isDamaged, keysOf(storage)]).toEqual([false, ['saved']]);
  });

  test('the offer outlasts saves and restarts, and covers every copy', async () => {
    const storage = storageWith('a', 'b', 'cut');
    cut(storage, 9);
    await (await launch(storage)).add('c', 'c', MARKET);
    cut(storage);
    await (await launch(storage)).add('d', 'd', MARKET);
    const saved = await launch(storage);
    expect([saved.shown(), saved.isDamaged]).toEqual([['d'], true]);
    await saved.recover();
    const restarted = await launch(storage);
    expect([restarted.shown(), restarted.isDamaged]).toEqual([['d', 'c', 'a', 'b'], false]);
  });

  test('a whole record that cannot be opened comes back unchanged too', async () => {
    const list = [record('gone', 0, { modelId: 'gone' }), record('a', 1)];
    const storage = createMemoryStore({ saved: JSON.stringify({ list }) });
    await (await launch(storage)).recover();
    expect(storedList(storage)).toEqual(list);
  });

  test.each(['set', 'remove'] as const)('a recovery whose %s fails loses nothing, and can be retried', async (call) => {
    const storage = storageWith('a');
    cut(storage);
    const saved = await launch(storage);
    await saved.add('new', 'new', MARKET);
    storage.failing.add(call);
    await saved.recover();
    expect([toast(), keysOf(storage)]).toEqual(['Could not save', ['saved', 'saved-corrupt-1']]);
    storage.failing.clear();
    await saved.retry();
    expect([storedTitles(storage), keysOf(storage)]).toEqual([['new', 'a'], ['saved']]);
  });

  test('declining ends the offer for good, but not for damage that came after it was made', async () => {
    const storage = storageWith('a');
    cut(storage);
    const saved = await launch(storage);
    await saved.discardDamage();
    expect([(await launch(storage)).isDamaged, Object.fromEntries(storage.contents)]).toEqual([false, { saved: '[]' }]);
    storage.contents.set('saved', '[unseen');
    await saved.discardDamage();
    expect([saved.state().isDamaged, storage.contents.get('saved-corrupt-1')]).toEqual([true, '[unseen']);
  });
});

test('a failed read is told apart from an empty list, and Retry reads again', async () => {
  const storage = storageWith('a');
  storage.failing.add('get');
  const saved = await launch(storage);
  expect(saved.access).toBe('failed');
  storage.failing.clear();
  await saved.retry();
  expect([saved.state().access, saved.shown()]).toEqual(['read', ['a']]);
});

describe('pasting', () => {
  const pasted = (...records) => readPasted(JSON.stringify(records)).entries;

  test('what was copied on one device is stored the same on another', async () => {
    const [from, to] = [storageWith('a', '<b>{"x"} 🐕'), createMemoryStore()];
    const text = serialise((await launch(from)).entries);
    await (await launch(to)).paste(readPasted(text).entries);
    expect(to.contents.get('saved')).toBe(from.contents.get('saved'));
  });

  test('replaces nothing, and a second paste adds nothing', async () => {
    const storage = storageWith('same', 'changed');
    const before = storedList(storage);
    const saved = await launch(storage);
    const entries = pasted(
      record('same', 7),
      record('changed', 8, { inputs: { ...MARKET.inputs, a: 7 } }),
      record('new', 9),
    );
    await saved.paste(entries);
    expect(toast()).toBe('Added: 2. Already here: 1.');
    await saved.paste(entries);
    expect(toast()).toBe('Added: 0. Already here: 3.');
    expect(storedList(storage)).toMatchObject([
      ...before,
      { title: 'changed (copy)', inputs: { a: 7 } },
      { id: 'new' },
    ]);
    expect(new Set(storedList(storage).map(({ id }) => id)).size).toBe(4);
  });

  test('brings back a row whose delete was still pending', async () => {
    const storage = storageWith('a');
    const saved = await launch(storage);
    saved.remove('a');
    await saved.paste(pasted(record('a', 0)));
    await jest.advanceTimersByTimeAsync(5000);
    expect([saved.shown(), storedTitles(storage)]).toEqual([['a'], ['a']]);
  });

  test('more than there is room for is refused whole', async () => {
    const storage = storageWith('a');
    await (await launch(storage)).paste(pasted(record('b', 0), record('c', 1, { note: 'x'.repeat(900_000) })));
    expect([storedTitles(storage), toast()]).toEqual([['a'], expect.stringContaining('storage is full')]);
  });
});
