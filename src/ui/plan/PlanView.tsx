import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, Text as SvgText } from 'react-native-svg';

import { drawPlan, PLAN_FONT_SIZE_PX } from '../../core/plan/drawPlan';
import type { Plan } from '../../core/plan/Plan';
import { DraftingGrid } from '../DraftingGrid';
import { TYPOGRAPHY, useColors } from '../theme';
import { PlanShapePath } from './PlanShapePath';

interface Props {
  plan: Plan;
  height: number;
  accessibilityLabel: string;
  /** Shows the surroundings of the plan's camera instead of the whole plan. */
  followRadiusM?: number;
}

/** A walk seen from above, as wide as its parent. */
export function PlanView({ plan, height, accessibilityLabel, followRadiusM }: Props): ReactNode {
  const colors = useColors();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth > 0 ? measuredWidth : height;
  const { shapes, labels } = useMemo(
    () => drawPlan(plan, { width, height }, followRadiusM),
    [plan, width, height, followRadiusM],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.rule }]}
    >
      <DraftingGrid color={colors.outline} />
      <View
        style={{ height }}
        onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {shapes.map((shape) => (
            <PlanShapePath key={shape.role} {...shape} />
          ))}
          {labels.map(({ text, x, y, color }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              fill={colors[color]}
              fontFamily={TYPOGRAPHY.code.fontFamily}
              fontSize={PLAN_FONT_SIZE_PX}
              textAnchor="middle"
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, overflow: 'hidden' },
});
