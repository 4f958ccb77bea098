import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCapturePlan, type PlanContent } from '../../core/capture/createCapturePlan';
import type { SiteCoverage } from '../../core/capture/SiteCoverage';
import { IconButton } from '../../ui/IconButton';
import { PlanLegend } from '../../ui/plan/PlanLegend';
import { PlanView } from '../../ui/plan/PlanView';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatArea, formatFloor } from './captureFigures';

interface Props extends Omit<PlanContent, 'floorIndex'> {
  coverage: SiteCoverage;
  /** The floor that is shown until the user picks one. */
  defaultFloorIndex: number;
  height: number;
}

/** The plan of a whole floor with its legend and, if there are several floors, a floor picker. */
export function FloorPlan({ coverage, defaultFloorIndex, height, ...content }: Props): ReactNode {
  const [selectedFloorIndex, setSelectedFloorIndex] = useState<number | null>(null);
  const floorIndex = selectedFloorIndex ?? defaultFloorIndex;
  const floorIndices = [...coverage.floors.keys()];
  const lowerIndices = floorIndices.filter((index) => index < floorIndex);
  const higherIndices = floorIndices.filter((index) => index > floorIndex);
  const areaText = formatArea(coverage.floors.get(floorIndex)?.grid.coveredAreaM2 ?? 0);
  const plan = createCapturePlan(coverage, { ...content, floorIndex });
  return (
    <View style={styles.container}>
      {floorIndices.length > 1 && (
        <View style={styles.picker}>
          <Text variant="strong" aria-live="polite" style={styles.floorName}>
            {formatFloor(floorIndex)} · {areaText}
          </Text>
          <IconButton
            hasBackground
            label="Floor below"
            icon={ChevronDown}
            isDisabled={lowerIndices.length === 0}
            onPress={() => setSelectedFloorIndex(Math.max(...lowerIndices))}
          />
          <IconButton
            hasBackground
            label="Floor above"
            icon={ChevronUp}
            isDisabled={higherIndices.length === 0}
            onPress={() => setSelectedFloorIndex(Math.min(...higherIndices))}
          />
        </View>
      )}
      <PlanView
        plan={plan}
        height={height}
        accessibilityLabel={`Floor plan, ${areaText} covered`}
      />
      <PlanLegend plan={plan} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  floorName: { flex: 1 },
});
