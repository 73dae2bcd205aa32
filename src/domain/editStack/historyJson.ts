import type { History } from '../history';
import { parseEditStack, type Clip, type EditChanges, type EditStack } from './editStack';

type StoredStep = Omit<EditChanges, 'clips'> & { clips?: number[] };

/** A step replaces the whole list of clips, so steps hold indexes into one pool in which each clip is stored once. */
interface StoredHistory {
  clipPool?: Clip[];
  present: StoredStep;
  undoSteps: StoredStep[];
  redoSteps: StoredStep[];
}

export function formatHistoryJson({ present, undoSteps, redoSteps }: History<EditStack>): string {
  const clipIndexes = new Map<Clip, number>();
  function getClipIndex(clip: Clip): number {
    const index = clipIndexes.get(clip) ?? clipIndexes.size;
    clipIndexes.set(clip, index);
    return index;
  }
  const packStep = (step: EditChanges): StoredStep => ({ ...step, clips: step.clips?.map(getClipIndex) });
  const steps = { present: packStep(present), undoSteps: undoSteps.map(packStep), redoSteps: redoSteps.map(packStep) };
  return JSON.stringify({ ...steps, clipPool: [...clipIndexes.keys()] } satisfies StoredHistory);
}

export function parseHistoryJson(json: string): History<EditStack> {
  const { clipPool = [], present, undoSteps, redoSteps } = JSON.parse(json) as StoredHistory;
  const presentStack = parseEditStack({ ...present, clips: clipPool });
  const unpackStep = ({ clips, ...fields }: StoredStep): EditChanges =>
    clips ? { ...fields, clips: clips.map((index) => presentStack.clips[index]) } : fields;
  return {
    present: { ...presentStack, ...unpackStep({ clips: present.clips ?? [] }) },
    undoSteps: undoSteps.map(unpackStep),
    redoSteps: redoSteps.map(unpackStep),
  };
}
