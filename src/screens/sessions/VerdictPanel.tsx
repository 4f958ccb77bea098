import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Statement } from '../../core/sessions/report/verdict';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';

/** `subject` names what the verdict is about. */
export function VerdictPanel(props: { verdict: Statement; subject: string }): ReactNode {
  const { tone, title, message } = props.verdict;
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors[tone] }]}>
      <Text role="heading" variant="title" color={tone}>
        {title}
      </Text>
      <Text>{message}</Text>
      <Text variant="caption" color="secondary">
        {props.subject}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, gap: SPACING.xs, borderWidth: 2 },
});
