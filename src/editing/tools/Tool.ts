import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { EditStack } from '../../domain/editStack/editStack';
import type { IconGlyph } from '../../ui/Icon';

/**
 * An entry of the tool rail. Its panel reads and changes the edit through `useEditSession`, and puts controls on the
 * canvas with `useCanvasOverlay`.
 */
export interface Tool {
  labelKey: ParseKeys;
  icon: IconGlyph;
  Panel: ComponentType;
  hasChanges: (editStack: EditStack) => boolean;
}
