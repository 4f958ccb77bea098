import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listProfiles } from '../../core/profiles/profileStorage';
import { MIN_FREE_BYTES_TO_START } from '../../core/recording/limits';
import { formatBytes, formatCount } from '../../core/text/format';
import { useToolkit } from '../../ui/AppRuntime';
import { ArCoreDisclosure } from '../../ui/ArCoreDisclosure';
import { Banner, ErrorBanner } from '../../ui/Banner';
import { useStoredData } from '../../ui/data/useStoredData';
import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { HomeHeader } from './HomeHeader';
import { RecoveryBanners } from './RecoveryBanners';
import { CAPTURE_DRAWING, RECORD_DRAWING, VERIFY_DRAWING } from './ToolDrawing';
import { ToolTile } from './ToolTile';

export function HomeScreen(): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const toolkit = useToolkit();
  const { data, error, refetch } = useStoredData(['home'], async () => ({
    hasValidProfile: (await listProfiles(toolkit)).some(
      (profile) => profile.lastTestResult === 'ok',
    ),
    itemCount: await toolkit.library.countItems(),
    usedBytes: await toolkit.library.getUsedBytes(),
    lacksStorage: (await toolkit.files.getFreeBytes()) < MIN_FREE_BYTES_TO_START,
  }));
  const lacksCredentials = data?.hasValidProfile === false;
  return (
    <>
      <HomeHeader />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ErrorBanner error={error} onRetry={refetch} />
        <RecoveryBanners />
        {data?.lacksStorage && (
          <Banner
            tone="warning"
            title="Not enough storage to record"
            message={`Record and Capture need ${MIN_FREE_BYTES_TO_START / 1e6} MB free. Export and delete items in the Library.`}
          />
        )}
        {lacksCredentials && (
          <Banner
            tone="warning"
            title="Credentials missing"
            message="Verify needs a profile that has passed its connection test."
            action={{ label: 'Set up', onPress: () => router.navigate('/setup') }}
          />
        )}
        <ToolTile
          isDisabled={lacksCredentials}
          title="Verify"
          description="Test a map on site and see where it fails"
          drawing={VERIFY_DRAWING}
          onPress={() => router.navigate('/verify')}
        />
        <ToolTile
          title="Record"
          description="Camera and IMU, for replay in a game engine"
          drawing={RECORD_DRAWING}
          onPress={() => router.navigate('/record')}
        />
        <ToolTile
          title="Capture"
          description="Posed images, for building a map"
          drawing={CAPTURE_DRAWING}
          onPress={() => router.navigate('/capture')}
        />
        <RowSection>
          <ListRow
            title="Library"
            icon={FolderOpen}
            trailing={
              data &&
              data.itemCount > 0 && (
                <Text variant="code" color="secondary">
                  {formatCount(data.itemCount, 'item')} · {formatBytes(data.usedBytes)}
                </Text>
              )
            }
            onPress={() => router.navigate('/library')}
          />
          <ListRow
            title="Past sessions"
            icon={ClipboardCheck}
            onPress={() => router.navigate('/sessions')}
          />
        </RowSection>
        <ArCoreDisclosure />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
});
