import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { findAsset } from '../../domain/asset';
import { describeError } from '../../i18n/describeError';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/**
 * Wraps a picker's `onSelect` so that it runs once the asset's file is available. A failed download offers a retry and
 * changes nothing. A later selection, or leaving the picker, discards one that is waiting. Other ids pass through.
 */
export function useAssetSelection<Id extends string | null>(onSelect: (id: Id) => void): (id: Id) => void {
  const { t } = useTranslation();
  const { assetStore } = useServices();
  const { requestConfirmation } = useDialogs();
  const waitingId = useRef<Id>(undefined);
  const latestOnSelect = useRef(onSelect);

  useEffect(() => {
    latestOnSelect.current = onSelect;
  });
  useEffect(() => () => (waitingId.current = undefined), []);

  async function downloadAndSelect(id: Id, assetId: string): Promise<void> {
    try {
      await assetStore.ensureAvailable(assetId);
    } catch (error) {
      const dialog = { title: t('assets.remote'), message: describeError(t, error), confirmLabel: t('common.retry') };
      if (waitingId.current === id && (await requestConfirmation(dialog))) await downloadAndSelect(id, assetId);
      return;
    }
    if (waitingId.current === id) latestOnSelect.current(id);
  }

  return (id) => {
    const asset = findAsset(id);
    const state = asset && assetStore.observeStatus(asset.id).getValue().state;
    if (state === 'downloading' && waitingId.current === id) return;
    waitingId.current = id;
    if (asset && state !== 'available') void downloadAndSelect(id, asset.id);
    else onSelect(id);
  };
}
