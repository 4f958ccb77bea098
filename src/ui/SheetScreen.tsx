import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './theme';

/** The content of a route that is a sheet on iOS and a full-screen dialog on Android. */
export function SheetScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const scrollView = (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.lg }]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.fill}>
          {title}
        </Text>
        <IconButton label="Close" icon={X} onPress={router.back} />
      </View>
      {children}
    </ScrollView>
  );
  // A form sheet sizes the scroll view only if it is a direct child.
  if (Platform.OS !== 'android') return scrollView;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
      <StatusBar style="auto" />
      {scrollView}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
