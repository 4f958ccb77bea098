import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptureSnapshot } from '../../core/capture/CaptureSession';
import { formatDuration } from '../../core/text/format';
import { createStorageFigure } from '../../ui/camera/storageFigure';
import { FigureGrid } from '../../ui/FigureGrid';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';
import { formatArea } from './captureFigures';

/** The coverage meter and the figures. A pause reduces them to one row, to fit the findings. */
export function LiveCaptureFigures({ snapshot }: { snapshot: CaptureSnapshot }): ReactNode {
  const { coveragePct, coveredAreaM2, durationS, imageCount, remainingMinutes, status } = snapshot;
  const colors = useColors();
  const coverageText = `${Math.round(coveragePct)}% · ${formatArea(coveredAreaM2)}`;
  if (status === 'paused') {
    return (
      <View accessible style={[styles.row, { backgroundColor: colors.warning }]}>
        <Text variant="strong" color="onPrimary" style={styles.fill}>
          Paused at {formatDuration(durationS)}
        </Text>
        <Text variant="code" color="onPrimary">
          {coverageText}
        </Text>
      </View>
    );
  }
  const figures = [
    { label: 'Time', value: formatDuration(durationS) },
    { label: 'Keyframes', value: `${imageCount}` },
    createStorageFigure(remainingMinutes),
  ];
  const meterColors = { backgroundColor: colors.surface, borderColor: colors.rule };
  return (
    <View>
      <View style={[styles.row, styles.meter, meterColors]}>
        <Text variant="label" color="secondary">
          Coverage
        </Text>
        <View style={styles.fill}>
          <ProgressBar label="Coverage" fraction={coveragePct / 100} />
        </View>
        <Text variant="code">{coverageText}</Text>
      </View>
      <FigureGrid figures={figures} columnCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  meter: { borderWidth: 1, borderBottomWidth: 0 },
  fill: { flex: 1 },
});
