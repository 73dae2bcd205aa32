import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CAMERA_ENCODING_IDS, CAMERA_ENCODINGS, type CameraEncodingId } from '../../../domain/color/cameraEncodings';
import { NEUTRAL_EDIT_STACK } from '../../../domain/editStack/editStack';
import { getEncodingChanges, type EncodingChoice } from '../../../domain/video/logConversion';
import type { SourceEncoding, SourceImage } from '../../../render/frame';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { GradedImage } from '../../looks/GradedImage';

const THUMBNAIL_MAX_EDGE = 336;

interface EncodingSheetProps {
  source: SourceImage;
  selectedEncoding: SourceEncoding;
  /** Listed first, since a creator's clips mostly come from one camera. */
  recentId: CameraEncodingId | undefined;
  onClose: (choice: EncodingChoice | null) => void;
}

/** Shows the source converted from each camera encoding, for the user to pick the right one. */
export function EncodingSheet({ source, selectedEncoding, recentId, onClose }: EncodingSheetProps) {
  const { t } = useTranslation();
  const encodingIds = new Set([recentId ?? CAMERA_ENCODING_IDS[0], ...CAMERA_ENCODING_IDS]);
  const declaresEncoding = (source.encoding ?? 'srgb') !== 'srgb';
  const choices: EncodingChoice[] = declaresEncoding ? [...encodingIds] : ['srgb', ...encodingIds];
  return (
    <Sheet title={t('video.encodingTitle')} onClose={() => onClose(null)}>
      <Text color="textMuted">{t('video.encodingMessage')}</Text>
      <View role="radiogroup" style={styles.grid}>
        {choices.map((encoding) => (
          <Touchable
            key={encoding}
            role="radio"
            aria-checked={encoding === selectedEncoding}
            style={styles.cell}
            onPress={() => onClose(encoding)}
          >
            <GradedImage
              source={source}
              editStack={{ ...NEUTRAL_EDIT_STACK, ...getEncodingChanges(NEUTRAL_EDIT_STACK, encoding) }}
              maxEdge={THUMBNAIL_MAX_EDGE}
              style={styles.image}
            />
            <Text variant="caption" color={encoding === selectedEncoding ? 'accent' : 'text'}>
              {encoding === 'srgb' ? t('video.notLog') : CAMERA_ENCODINGS[encoding].name}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', gap: spacing.xs, padding: spacing.xs },
  image: { aspectRatio: 3 / 2 },
});
