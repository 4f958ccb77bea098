import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftingGrid } from './DraftingGrid';
import { Text } from './Text';
import { SPACING, useColors } from './theme';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({ icon: Icon, title, message, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconFrame, { borderColor: colors.rule }]}>
        <DraftingGrid color={colors.primary} />
        <Icon size={48} strokeWidth={1.25} color={colors.primary} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.xl, justifyContent: 'center', gap: SPACING.lg },
  iconFrame: {
    width: 98,
    height: 98,
    borderWidth: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center' },
});
