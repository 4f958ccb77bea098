import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING, useColors, useHasLargeText, type Tone } from './theme';

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

/** Labeled figures in bordered cells. Large text reduces `columnCount` by one. */
export function FigureGrid(props: { figures: Figure[]; columnCount?: number }): ReactNode {
  const { figures, columnCount = 2 } = props;
  const colors = useColors();
  const borderColor = colors.rule;
  const cellsPerRow = useHasLargeText() ? Math.max(1, columnCount - 1) : columnCount;
  return (
    <View style={[styles.grid, { backgroundColor: colors.surface, borderColor }]}>
      {figures.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.cell, { borderColor, flexBasis: `${Math.floor(99 / cellsPerRow)}%` }]}
        >
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <Text variant="figure" color={tone} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderLeftWidth: 1 },
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: SPACING.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
});
