import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECENT_SESSION_COUNT } from '../../core/diagnostics/requestHistory';
import { useToolkit } from '../../ui/AppRuntime';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';

export function DumpContents({ hasSession }: { hasSession: boolean }): ReactNode {
  const { settings } = useToolkit();
  const colors = useColors();
  const sessionsText = hasSession ? 'this session' : `the last ${RECENT_SESSION_COUNT} sessions`;
  const contents = [
    'App logs',
    `Request history of ${sessionsText}, with map, endpoint and camera poses`,
    'Localization error counts',
    'Device info and app settings',
    ...(settings.values.locationTagging ? ['Your location, because tagging is on'] : []),
  ];
  return (
    <Section title="The dump contains" note="No credentials and no camera images.">
      {contents.map((content) => (
        <View key={content} style={styles.row}>
          <Check size={18} color={colors.primary} />
          <Text variant="caption" style={styles.text}>
            {content}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
