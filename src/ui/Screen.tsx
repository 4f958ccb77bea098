import { Stack } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useColors } from './theme';

interface Props {
  title: string;
  children: ReactNode;
  /** Icon buttons with the color `onHeader`. */
  headerRight?: ReactNode;
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False if the children scroll themselves, as a virtualized list does. */
  isScrollable?: boolean;
}

/** A screen under the navigation bar. */
export function Screen(props: Props): ReactNode {
  const { title, children, headerRight, footer, isScrollable = true } = props;
  const colors = useColors();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.fill}
    >
      <Stack.Screen options={{ title, headerRight: headerRight ? () => headerRight : undefined }} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { borderColor: colors.rule }, bottomPadding]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
  },
});
