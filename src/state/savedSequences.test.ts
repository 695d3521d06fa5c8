import * as fc from 'fast-check';

import { launch, MARKET, storageWith, storedList } from '../testing/savedFixtures';

const ACTIONS = [
  'save',
  'save',
  'rename',
  'edit',
  'duplicate',
  'delete',
  'undo',
  'move',
  'wait',
  'restart',
  'fail',
  'recover',
];
const steps = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(), fc.nat()), { maxLength: 40, size: 'max' });

const summary = ({ id, title, inputs }) => ({ id, title, a: inputs.a });

test('through any sequence of actions, restarts and faults, the list is what a simple model says and no confirmed save is lost', async () => {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const storage = storageWith();
      let saved = await launch(storage);
      // The model: the rows in memory, the rows as of the last confirmed write, and the deletes that can be undone.
      let rows: { id: string; title: string; a: number }[] = [];
      let confirmed = rows;
      let deleted: string[] = [];
      const visible = () => rows.filter(({ id }) => !deleted.includes(id));
      const changeTo = (next, isWritten: boolean) => {
        expect(isWritten).toBe(storage.failing.size === 0);
        rows = next;
        if (isWritten) confirmed = rows;
      };

      for (const [time, [action, pick, otherPick]] of sequence.entries()) {
        const [id, title, a] = [`id${time}`, `title${time}`, 100 + time];
        const problem = { ...MARKET, inputs: { ...MARKET.inputs, a } };
        const [row, other] = [pick, otherPick].map((index) => visible()[index % visible().length]);
        const replacing = (fields) => rows.map((each) => (each === row ? { ...row, ...fields } : each));
        if (action === 'save') changeTo([{ id, title, a }, ...rows], await saved.add(id, title, problem));
        if (action === 'rename' && row) changeTo(replacing({ title }), await saved.rename(row.id, title));
        if (action === 'edit' && row) changeTo(replacing({ title, a }), await saved.update(row.id, title, problem));
        if (action === 'duplicate' && row) {
          const original = saved.state().entries.find(({ key }) => key === row.id)!.problem!;
          const isWritten = await saved.duplicate(original);
          const copy = saved.state().entries[0].problem!;
          expect(copy.title).toMatch(/^title\d+ \(copy( \d+)?\)$/);
          changeTo([{ ...row, id: copy.id, title: copy.title }, ...rows], isWritten);
        }
        if (action === 'move' && row !== other) {
          const moved = rows.filter((each) => each !== row).flatMap((each) => (each === other ? [row, each] : [each]));
          changeTo(moved, await saved.move(row.id, 'before', other.id));
        }
        if (action === 'delete' && row) {
          saved.remove(row.id);
          deleted.push(row.id);
        }
        if (action === 'undo') saved.undoRemovals();
        if (action === 'wait') await jest.advanceTimersByTimeAsync(5000);
        if (action === 'wait' && deleted.length > 0) changeTo(visible(), storage.failing.size === 0);
        if (action === 'fail') storage.failing.add(pick % 2 ? 'get' : 'set');
        if (action === 'recover' || action === 'restart') storage.failing.clear();
        if (action === 'restart') {
          jest.clearAllTimers();
          saved = await launch(storage);
          rows = confirmed;
        }
        if (['undo', 'wait', 'restart'].includes(action)) deleted = [];

        expect(saved.state().entries.map((entry) => summary(entry.problem!))).toEqual(visible());
        expect(storedList(storage).map(summary)).toEqual(confirmed);
      }
      jest.clearAllTimers();
    }),
  );
});
