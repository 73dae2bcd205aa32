import { amendPresent, createHistory, recordStep, redoStep, undoStep } from './history';

const initialHistory = createHistory({ level: 0, label: 'first' });

test('undoStep restores the previous document', () => {
  expect(undoStep(recordStep(initialHistory, { level: 1 })).present).toEqual(initialHistory.present);
});

test('an amendment outlasts the undo of the step before it', () => {
  const history = amendPresent(recordStep(initialHistory, { level: 1 }), { label: 'derived' });
  expect(undoStep(history).present).toEqual({ level: 0, label: 'derived' });
});

test('redoStep reverses undoStep', () => {
  const history = recordStep(recordStep(initialHistory, { level: 1 }), { label: 'second' });
  expect(redoStep(redoStep(undoStep(undoStep(history))))).toEqual(history);
});

test('recordStep discards the redo steps', () => {
  expect(recordStep(undoStep(recordStep(initialHistory, { level: 1 })), { level: 2 }).redoSteps).toEqual([]);
});

test('recordStep ignores changes that alter nothing', () => {
  expect(recordStep(initialHistory, { level: 0 })).toBe(initialHistory);
});

test('only the latest 100 steps can be undone', () => {
  let history = initialHistory;
  for (let level = 1; level <= 120; level++) history = recordStep(history, { level });
  for (let count = 0; count < 120; count++) history = undoStep(history);
  expect(history.present.level).toBe(20);
});
