import { useMachine } from '@xstate/react';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { describeError } from '../../i18n/describeError';
import type { ExportTask } from '../../jobs/exportFile';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { createExportMachine, getRequiredByteCount, type ExportDestination } from './exportMachine';
import { ExportProgress } from './ExportProgress';
import { LowSpaceWarning } from './LowSpaceWarning';
import { useCloseConfirmation } from './useCloseConfirmation';

/** The Save and Share buttons for `task`, replaced by its progress or its low-space warning while it runs. */
export function ExportControls({ task, isShareOnly = false }: { task: ExportTask; isShareOnly?: boolean }) {
  const { t } = useTranslation();
  const services = useServices();
  const [state, send] = useMachine(useMemo(() => createExportMachine(services), [services]));
  const { request, progress, freeByteCount, error } = state.context;
  const startExport = (destination: ExportDestination) => send({ type: 'start', task, destination });
  const cancelExport = () => send({ type: 'cancel' });
  useCloseConfirmation(state.matches('rendering'));

  if (state.hasTag('running')) return <ExportProgress progress={progress} onCancel={cancelExport} />;

  if (state.matches('lowSpace')) {
    return (
      <LowSpaceWarning
        requiredByteCount={getRequiredByteCount(task)}
        freeByteCount={freeByteCount}
        onCancel={cancelExport}
        onIgnore={() => send({ type: 'ignoreLowSpace', task })}
      />
    );
  }

  return (
    <>
      {state.matches('failed') && (
        <Text role="alert" color="danger">
          {describeError(t, error)}
        </Text>
      )}
      {state.matches('cancelled') && <Text role="status">{t('exporting.cancelled')}</Text>}
      {state.matches('done') && request?.destination === 'gallery' && (
        <Text role="status" color="accent">
          {t('exporting.saved')}
        </Text>
      )}
      <View style={layout.row}>
        <Button
          variant={isShareOnly ? 'primary' : 'secondary'}
          style={isShareOnly && layout.fill}
          icon={Share}
          label={t('exporting.share')}
          onPress={() => startExport('share')}
        />
        {!isShareOnly && (
          <Button
            variant="primary"
            icon={Download}
            label={t('exporting.save')}
            style={layout.fill}
            onPress={() => startExport('gallery')}
          />
        )}
      </View>
    </>
  );
}
