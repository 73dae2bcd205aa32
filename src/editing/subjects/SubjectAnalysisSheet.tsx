import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { SubjectsByClipId } from '../../domain/layers/clipSubjects';
import { segmentClipSubjects, type SubjectRequest } from '../../jobs/selection/segmentClipSubjects';
import { PendingState } from '../../ui/PendingState';
import { Progress } from '../../ui/Progress';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface SubjectAnalysisSheetProps extends SubjectRequest {
  /** Receives null if the user cancels. */
  onClose: (subjects: SubjectsByClipId | null) => void;
}

/** Segments `clips` while it is open, and offers a retry after a failure. */
export function SubjectAnalysisSheet({ clips, allClips, onClose }: SubjectAnalysisSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const subjects = useAsync(
    useCallback(
      (signal) => segmentClipSubjects(services, { clips, allClips }, { signal, onProgress: setProgress }),
      [services, clips, allClips],
    ),
  );
  useEffect(() => {
    if (subjects.value) onClose(subjects.value);
  }, [subjects.value, onClose]);

  const cancelAnalysis = () => onClose(null);
  return (
    <Sheet title={t('layers.behindSubject')} ignoresOutsidePress onClose={cancelAnalysis}>
      {subjects.error ? (
        <PendingState result={subjects} />
      ) : (
        <>
          <Text color="textMuted">{t('layers.analysisHint')}</Text>
          <Progress label={t('masks.analyzing')} progress={progress} onCancel={cancelAnalysis} />
        </>
      )}
    </Sheet>
  );
}
