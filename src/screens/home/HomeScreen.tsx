import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { SPACING } from '../../ui/theme';
import { Masthead } from './Masthead';
import { CAPTURE_DRAWING, RECORD_DRAWING, VERIFY_DRAWING } from './ToolDrawing';
import { ToolTile } from './ToolTile';

export function HomeScreen(): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <>
      <Masthead />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ToolTile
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
          <ListRow title="Library" icon={FolderOpen} onPress={() => router.navigate('/library')} />
          <ListRow
            title="Past sessions"
            icon={ClipboardCheck}
            onPress={() => router.navigate('/sessions')}
          />
        </RowSection>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
});
