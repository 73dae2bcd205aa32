import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Size } from '../domain/geometry';

interface MeasuredViewProps extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

/** Renders its content once its size, in points, is known. It keeps the last size while its screen is hidden. */
export function MeasuredView({ children: renderContent, ...props }: MeasuredViewProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      {...props}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      {size && renderContent(size)}
    </View>
  );
}
