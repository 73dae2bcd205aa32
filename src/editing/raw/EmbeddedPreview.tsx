import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { getEmbeddedPreviewUri } from '../../jobs/raw/embeddedPreview';

/** Fills its parent with the camera's own preview while a RAW project is developed. Other projects show nothing. */
export function EmbeddedPreview({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const uri = useAsync(useCallback(() => getEmbeddedPreviewUri(services, projectId), [services, projectId])).value;
  if (!uri) return null;
  return (
    <Image
      role="img"
      aria-label={t('raw.preview')}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="resize"
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}
