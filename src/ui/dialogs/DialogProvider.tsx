import { createContext, Fragment, useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme';
import { useBackButton } from '../useBackButton';

/** Shows the sheet that `renderDialog` returns, and resolves with the value that it passes to `close`. */
export type ShowDialog = <Result>(
  renderDialog: (close: (result: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

export const DialogContext = createContext<ShowDialog | null>(null);

interface OpenDialog {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

/**
 * Hosts dialogs above the navigator, one at a time. They are ordinary views and not native modals, because iOS
 * refuses to present a system picker while a native modal is closing.
 */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialogs, setDialogs] = useState<OpenDialog[]>([]);
  const nextId = useRef(0);
  const visibleDialog = dialogs.at(0);

  const showDialog = useCallback<ShowDialog>(
    (renderDialog) =>
      new Promise((resolve) => {
        const id = nextId.current++;
        const close: typeof resolve = (result) => {
          setDialogs((openDialogs) => openDialogs.filter((dialog) => dialog.id !== id));
          resolve(result);
        };
        const dialog = { id, content: renderDialog(close), dismiss: () => close(undefined) };
        setDialogs((openDialogs) => [...openDialogs, dialog]);
      }),
    [],
  );

  useBackButton(visibleDialog?.dismiss);

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={visibleDialog !== undefined} collapsable={false} style={layout.fill}>
        {children}
      </View>
      <Fragment key={visibleDialog?.id}>{visibleDialog?.content}</Fragment>
    </DialogContext>
  );
}
