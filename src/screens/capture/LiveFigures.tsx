import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptureSnapshot } from '../../core/capture/CaptureSession';
import { formatDuration } from '../../core/text/format';
import { createStorageFigure } from '../../ui/camera/storageFigure';
import { FigureGrid, type Figure } from '../../ui/FigureGrid';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';
import { formatArea } from './captureFigures';

/** The coverage meter and the figures of a running capture. */
export function LiveFigures({ snapshot }: { snapshot: CaptureSnapshot }): ReactNode {
  const { coveragePct, coveredAreaM2, durationS, imageCount, remainingMinutes, status } = snapshot;
  const colors = useColors();
  const duration = formatDuration(durationS);
  const figures: Figure[] = [
    status === 'paused'
      ? { label: 'Paused', value: duration, tone: 'warning' }
      : { label: 'Time', value: duration },
    { label: 'Keyframes', value: `${imageCount}` },
    createStorageFigure(remainingMinutes),
  ];
  return (
    <View>
      <View style={[styles.meter, { backgroundColor: colors.surface, borderColor: colors.rule }]}>
        <Text variant="label" color="secondary">
          Coverage
        </Text>
        <View style={styles.bar}>
          <ProgressBar label="Coverage" fraction={coveragePct / 100} />
        </View>
        <Text variant="code">
          {Math.round(coveragePct)} % · {formatArea(coveredAreaM2)}
        </Text>
      </View>
      <FigureGrid figures={figures} columnCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    padding: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  bar: { flex: 1 },
});
