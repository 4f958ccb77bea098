import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CHECKPOINT_TIMEOUT_MS } from '../../core/sessions/VerifySession';
import type { RunningCheckpoint } from '../../core/verify/CheckpointTimer';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Panel } from './Panel';

export function CheckpointProgress({ checkpoint }: { checkpoint: RunningCheckpoint }): ReactNode {
  return (
    <Panel style={styles.panel}>
      <Text variant="strong" numberOfLines={1}>
        Testing: {checkpoint.name}
      </Text>
      <ProgressBar label="Time used" fraction={checkpoint.elapsedMs / CHECKPOINT_TIMEOUT_MS} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.md, gap: SPACING.sm } });
