import { FlashList } from '@shopify/flash-list';
import { Image, StyleSheet, View } from 'react-native';
import { useAsync } from '../../context/useAsync';
import { getFormatName, getNameFromFileName } from '../../domain/name';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import type { CameraShot } from './groupCameraFiles';
import { PICKER_COLUMN_COUNT, PickerCell } from './PickerCell';

/** Shows the file's name until its thumbnail arrives, and if the camera has none. */
function ShotThumbnail({ shot: { files } }: { shot: CameraShot }) {
  const uri = useAsync(files[0].loadThumbnailUri).value;
  return (
    <View style={[layout.fill, layout.centered]}>
      {uri === undefined ? (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {getNameFromFileName(files[0].name)}
        </Text>
      ) : (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
      <Text variant="caption" style={styles.formats}>
        {files.map(({ name }) => getFormatName(name)).join(' + ')}
      </Text>
    </View>
  );
}

interface CameraGridProps {
  shots: CameraShot[];
  selectedIds: string[];
  onToggle: (shotId: string) => void;
}

export function CameraGrid({ shots, selectedIds, onToggle }: CameraGridProps) {
  return (
    <FlashList
      data={shots}
      extraData={selectedIds}
      numColumns={PICKER_COLUMN_COUNT}
      keyExtractor={(shot) => shot.id}
      renderItem={({ item: shot }) => (
        <PickerCell
          label={shot.files.map(({ name }) => name).join(', ')}
          selectionIndex={selectedIds.indexOf(shot.id)}
          onToggle={() => onToggle(shot.id)}
        >
          <ShotThumbnail key={shot.id} shot={shot} />
        </PickerCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  formats: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.image,
    backgroundColor: colors.scrim,
  },
});
