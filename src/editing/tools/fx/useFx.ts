import { getFxParams, setFxParams, type FxParams, type FxType } from '../../../domain/editStack/fx';
import { useEditSession } from '../../session/EditSession';

/** Returns the parameters of an effect, and a function that changes them as one undo step. */
export function useFx<Type extends FxType>(type: Type): [FxParams[Type], (changes: Partial<FxParams[Type]>) => void] {
  const { editStack, applyChanges } = useEditSession();
  return [getFxParams(editStack.fx, type), (changes) => applyChanges({ fx: setFxParams(editStack.fx, type, changes) })];
}
