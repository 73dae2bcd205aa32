import type { SkImage } from '@shopify/react-native-skia';
import type { SegmentationLayout } from '../../domain/segmentation/segmentationFile';

export interface Segmentation {
  atlas: SkImage;
  layout: SegmentationLayout;
}

/** The loaded files of one selection. Selections with the same `atlasIndex` share an atlas, and so one sampler. */
export interface SelectionTextures {
  segmentation?: Segmentation & { atlasIndex: number };
  paint?: { atlas: SkImage; atlasIndex: number; channelIndex: number };
}
