export const MAX_UNDO_STEP_COUNT = 100;

/** A document with its undo history. A step holds the values that its top-level fields take when it is applied. */
export interface History<Document> {
  present: Document;
  undoSteps: Partial<Document>[];
  redoSteps: Partial<Document>[];
}

export function createHistory<Document>(present: Document): History<Document> {
  return { present, undoSteps: [], redoSteps: [] };
}

/** Returns the current values of the fields of `document` that `changes` would alter. */
function getInverseStep<Document>(document: Document, changes: Partial<Document>): Partial<Document> {
  const inverseStep: Partial<Document> = {};
  for (const field in changes) {
    if (JSON.stringify(changes[field]) !== JSON.stringify(document[field])) inverseStep[field] = document[field];
  }
  return inverseStep;
}

/** Applies `changes` as one undo step. Returns `history` itself if they alter nothing. */
export function recordStep<Document>(history: History<Document>, changes: Partial<Document>): History<Document> {
  const inverseStep = getInverseStep(history.present, changes);
  if (Object.keys(inverseStep).length === 0) return history;
  return {
    present: { ...history.present, ...changes },
    undoSteps: [...history.undoSteps, inverseStep].slice(-MAX_UNDO_STEP_COUNT),
    redoSteps: [],
  };
}

/** Applies `changes` without an undo step, for data that is derived from the latest step. */
export function amendPresent<Document>(history: History<Document>, changes: Partial<Document>): History<Document> {
  return { ...history, present: { ...history.present, ...changes } };
}

export function undoStep<Document>(history: History<Document>): History<Document> {
  const step = history.undoSteps.at(-1);
  if (!step) return history;
  return {
    present: { ...history.present, ...step },
    undoSteps: history.undoSteps.slice(0, -1),
    redoSteps: [...history.redoSteps, getInverseStep(history.present, step)],
  };
}

export function redoStep<Document>(history: History<Document>): History<Document> {
  const step = history.redoSteps.at(-1);
  if (!step) return history;
  return { ...recordStep(history, step), redoSteps: history.redoSteps.slice(0, -1) };
}
