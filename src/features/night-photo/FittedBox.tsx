import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface FittedBoxProps {
  /** Width over height. */
  aspectRatio: number;
  renderContent: (width: number) => ReactNode;
}

/** The largest box of `aspectRatio` that fits the free space of a column. */
export function FittedBox({ aspectRatio, renderContent }: FittedBoxProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.floor(Math.min(layout.width, layout.height * aspectRatio)))
      }
    >
      {width > 0 && (
        <View style={{ position: 'absolute', width, height: Math.floor(width / aspectRatio) }}>
          {renderContent(width)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
