import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useHasLargeText } from './theme';

/** Lays its children out side by side, in equal widths, or stacks them if the text is large. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isRow = !useHasLargeText();
  return (
    <View style={[styles.container, isRow && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={isRow && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
