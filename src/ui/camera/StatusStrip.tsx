import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackingState } from '../../core/tracking/trackingState';
import type { Figure } from '../FigureGrid';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../theme';

export const TRACKING_FIGURES: Record<TrackingState, Figure> = {
  normal: { label: 'Tracking', value: 'Normal', tone: 'success' },
  limited: { label: 'Tracking', value: 'Limited', tone: 'warning' },
  not_tracking: { label: 'Tracking', value: 'Not tracking', tone: 'danger' },
};

/** The one or two states that a camera screen always shows. */
export function StatusStrip({ statuses }: { statuses: Figure[] }): ReactNode {
  const colors = useColors();
  const borderColor = colors.outline;
  return (
    <View style={[styles.strip, { backgroundColor: colors.surface, borderColor }]}>
      {statuses.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.cell, { borderColor }]}
        >
          <Text variant="label" color="secondary" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="strong" color={tone} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    borderWidth: 1,
    borderRightWidth: 0,
  },
  cell: { flex: 1, paddingHorizontal: SPACING.sm, justifyContent: 'center', borderRightWidth: 1 },
});
