import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Icon } from './Icon';
import { layout } from './theme';

interface ScrollRowProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'onLayout' | 'role' | 'style'
> {
  ref?: Ref<ScrollView>;
  /** The blank width at the end of the content, which can be out of view without a chevron. */
  endPadding: number;
}

/** A horizontal list. Until it is scrolled, a chevron shows that it continues, since its edge can fall between two items. */
export function ScrollRow({ endPadding, style, onLayout, ...props }: ScrollRowProps) {
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View
      style={[styles.row, style]}
      onLayout={(event) => {
        setRowWidth(event.nativeEvent.layout.width);
        onLayout?.(event);
      }}
    >
      <ScrollView
        {...props}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
      />
      {contentWidth > rowWidth + endPadding && !isScrolled && (
        <View style={layout.centered}>
          <Icon glyph={ChevronRight} color="textMuted" size={18} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
