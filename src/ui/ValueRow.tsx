import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

/** A read-only row of a `RowSection`. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant="code" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
