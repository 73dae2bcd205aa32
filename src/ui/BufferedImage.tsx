import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

/** Fills its parent. An `Image` is blank while a new source loads, so the previous one stays below it until then. */
export function BufferedImage({ uri }: { uri: string }) {
  const [loadedUri, setLoadedUri] = useState(uri);
  const layerUris = loadedUri === uri ? [uri] : [loadedUri, uri];
  return layerUris.map((layerUri) => (
    <Image
      key={layerUri}
      source={{ uri: layerUri }}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
      onLoad={() => setLoadedUri(layerUri)}
    />
  ));
}
