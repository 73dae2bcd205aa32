import type { SkImage, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { OverlayFit } from '../../domain/layers/layerAssets';

export interface LoadedFont {
  /** The name under which `provider` holds the typeface. */
  family: string;
  provider: SkTypefaceFontProvider;
}

export interface LoadedOverlay {
  image: SkImage;
  fit: OverlayFit;
}

/** By layer id, so a layer keeps its previous font or image while a new one loads. */
export interface LayerResources {
  fonts: Partial<Record<string, LoadedFont>>;
  overlays: Partial<Record<string, LoadedOverlay>>;
}
