import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { CaptureSnapshot } from '../../core/capture/CaptureSession';
import { SPACING, useColors } from '../../ui/theme';
import { FindingList } from './FindingList';
import { FindingsBanner, formatFindingCount } from './FindingsBanner';
import { FloorPlan } from './FloorPlan';

const PLAN_HEIGHT_FRACTION = 0.32;
/** Leaves the first finding in view. */
const PAUSED_PLAN_HEIGHT_FRACTION = 0.27;

/** The expanded plan over the camera. While the capture is paused it also has the findings. */
export function PlanPanel({ snapshot }: { snapshot: CaptureSnapshot }): ReactNode {
  const { coverage, findings, defectLocations, worldFromCamera } = snapshot;
  const colors = useColors();
  const heightFraction = findings ? PAUSED_PLAN_HEIGHT_FRACTION : PLAN_HEIGHT_FRACTION;
  const planHeight = Math.round(useWindowDimensions().height * heightFraction);
  return (
    <ScrollView
      persistentScrollbar
      indicatorStyle="white"
      style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.outline }]}
      contentContainerStyle={styles.content}
    >
      {findings?.length === 0 && <FindingsBanner findingCount={0} />}
      <FloorPlan
        coverage={coverage}
        findings={findings ?? []}
        defectLocations={defectLocations}
        worldFromCamera={worldFromCamera ?? coverage.latestPose}
        defaultFloorIndex={coverage.floorIndex}
        height={planHeight}
      />
      {findings && <FindingList title={formatFindingCount(findings.length)} findings={findings} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, marginTop: 'auto', borderWidth: 1 },
  content: { padding: SPACING.sm, gap: SPACING.sm },
});
