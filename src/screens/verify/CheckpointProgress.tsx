import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHECKPOINT_TIMEOUT_MS } from '../../core/sessions/VerifySession';
import type { RunningCheckpoint } from '../../core/verify/CheckpointTimer';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Panel } from './Panel';

export function CheckpointProgress({ checkpoint }: { checkpoint: RunningCheckpoint }): ReactNode {
  const { name, elapsedMs } = checkpoint;
  const remainingS = Math.ceil((CHECKPOINT_TIMEOUT_MS - elapsedMs) / 1000);
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <Text variant="strong" numberOfLines={1} style={styles.title}>
          Stay here: {name}
        </Text>
        <Text variant="figure">{remainingS} s</Text>
      </View>
      <ProgressBar label="Time used" fraction={elapsedMs / CHECKPOINT_TIMEOUT_MS} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
