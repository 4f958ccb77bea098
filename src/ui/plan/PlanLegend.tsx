import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { LEGEND_SYMBOL_SIZE_PX, listLegendEntries } from '../../core/plan/legend';
import type { Plan } from '../../core/plan/Plan';
import { Text } from '../Text';
import { SPACING } from '../theme';
import { PlanShapePath } from './PlanShapePath';

/** Names the symbols that occur in `plan`. */
export function PlanLegend({ plan }: { plan: Plan }): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {listLegendEntries(plan).map(({ label, shape }) => (
        <View key={shape.role} style={styles.entry}>
          <Svg width={LEGEND_SYMBOL_SIZE_PX} height={LEGEND_SYMBOL_SIZE_PX}>
            <PlanShapePath {...shape} />
          </Svg>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
