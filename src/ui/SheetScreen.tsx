import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './theme';

/** The content of a route that is presented as a native sheet. */
export function SheetScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton label="Close" icon={X} onPress={router.back} />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
