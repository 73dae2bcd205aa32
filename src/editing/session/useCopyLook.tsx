import { useServices } from '../../context/services';
import { copyLook, type LookPart } from '../../domain/editStack/copiedLook';
import type { EditStack } from '../../domain/editStack/editStack';
import { saveCopiedLook } from '../../storage/copiedLookRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { CopyLookSheet } from './CopyLookSheet';

/** Returns a function that asks which parts of an edit stack to copy, and stores them for Paste look. */
export function useCopyLook(): (editStack: EditStack) => Promise<void> {
  const services = useServices();
  const { showDialog } = useDialogs();
  return async (editStack) => {
    const parts = await showDialog<readonly LookPart[] | undefined>((close) => <CopyLookSheet onClose={close} />);
    if (parts) await saveCopiedLook(services, copyLook(editStack, parts));
  };
}
