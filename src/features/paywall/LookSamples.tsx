import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { GradedImage } from '../../editing/looks/GradedImage';
import { loadSampleFrame } from '../../jobs/renderPreview';
import { layout } from '../../ui/theme';

const SAMPLE_MAX_EDGE = 640;
/** Bundled looks that differ clearly side by side. */
const SAMPLE_LOOK_IDS = ['cinematic/harbor', 'golden/glow', 'travel/lagoon', 'monochrome/silver'];

/** One photo in several looks. It takes the height that the rest of the Paywall leaves. */
export function LookSamples() {
  const services = useServices();
  const source = useAsync(useCallback(() => loadSampleFrame(services), [services])).value;
  return (
    <View aria-hidden style={styles.strip}>
      {source &&
        SAMPLE_LOOK_IDS.map((id) => (
          <GradedImage
            key={id}
            source={source}
            editStack={{ ...NEUTRAL_EDIT_STACK, lookId: id }}
            maxEdge={SAMPLE_MAX_EDGE}
            style={layout.fill}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 1, flexDirection: 'row', minHeight: 64, gap: 2 } });
