import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToolkit } from '../../ui/AppRuntime';
import { Badge } from '../../ui/Badge';
import { DraftingGrid } from '../../ui/DraftingGrid';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';

export function HomeHeader(): ReactNode {
  const { appInfo, isSimulated } = useToolkit();
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + SPACING.xl;
  return (
    <View style={[styles.header, { backgroundColor: colors.header, paddingTop }]}>
      <DraftingGrid color={colors.onHeader} />
      <View style={styles.texts}>
        <Text role="heading" variant="display" color="onHeader" maxFontSizeMultiplier={1.3}>
          {appInfo.name}
        </Text>
        {isSimulated && <Badge label="Simulated" color="onHeader" />}
      </View>
      <IconButton
        label="Settings"
        icon={Settings}
        color="onHeader"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingRight: SPACING.sm, flexDirection: 'row' },
  texts: { flex: 1, paddingTop: SPACING.xs, alignItems: 'flex-start', gap: SPACING.sm },
});
