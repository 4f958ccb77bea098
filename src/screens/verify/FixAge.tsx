import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Panel } from './Panel';

export function FixAge({ ageS }: { ageS: number }): ReactNode {
  const ageText = ageS < 120 ? `${ageS} s` : `${Math.floor(ageS / 60)} min`;
  return (
    <Panel style={styles.panel}>
      <Text variant="code">Last fix {ageText} ago</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'flex-end', paddingHorizontal: SPACING.sm },
});
