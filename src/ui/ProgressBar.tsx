import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';

/** `fraction` is from 0 to 1. `label` is what a screen reader announces. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      <View style={{ width: `${fraction * 100}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, padding: 1, borderWidth: 1, flexDirection: 'row' },
});
