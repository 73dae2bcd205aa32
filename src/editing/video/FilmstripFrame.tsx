import { useCallback } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { EditStack } from '../../domain/editStack/editStack';
import type { MediaSource } from '../../domain/project';
import { FILMSTRIP_FRAME_EDGE, loadFilmstripFrame } from '../../jobs/video/loadFilmstripFrame';
import { GradedImage } from '../looks/GradedImage';

interface FilmstripFrameProps {
  source: MediaSource;
  editStack: EditStack;
  timeMs: number;
  style: StyleProp<ViewStyle>;
}

export function FilmstripFrame({ source, editStack, timeMs, style }: FilmstripFrameProps) {
  const services = useServices();
  const image = useAsync(
    useCallback((signal) => loadFilmstripFrame(services, source, timeMs, signal), [services, source, timeMs]),
  ).value;
  if (!image) return <View style={style} />;
  return <GradedImage source={image} editStack={editStack} maxEdge={FILMSTRIP_FRAME_EDGE} style={style} />;
}
