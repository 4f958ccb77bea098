import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Verifier } from '../../core/verify/Verifier';
import { Text } from '../../ui/Text';
import { CAMERA_COLORS, PRESSED_OPACITY } from '../../ui/theme';
import { Panel } from './Panel';

export type DrawerName = 'info' | 'annotations';

interface ToolbarProps {
  verifier: Verifier;
  openDrawer: DrawerName | null;
  onDrawerChange: (drawer: DrawerName | null) => void;
  onEnd: () => void;
}

export function Toolbar({ verifier, openDrawer, onDrawerChange, onEnd }: ToolbarProps): ReactNode {
  const toggleDrawer = (drawer: DrawerName): void =>
    onDrawerChange(drawer === openDrawer ? null : drawer);
  return (
    <Panel style={styles.toolbar}>
      <ToolbarButton
        caption="Info"
        icon={Info}
        isExpanded={openDrawer === 'info'}
        onPress={() => toggleDrawer('info')}
      />
      <ToolbarButton
        caption="Annotate"
        icon={MapPin}
        isExpanded={openDrawer === 'annotations'}
        onPress={() => toggleDrawer('annotations')}
      />
      <ToolbarButton
        caption="Mark"
        label="Mark this moment"
        icon={Flag}
        onPress={() => verifier.addMarker()}
      />
      <ToolbarButton
        caption="Dump"
        label="Diagnostic dump"
        icon={FileArchive}
        onPress={() => router.navigate(`/diagnostics?sessionId=${verifier.sessionId}`)}
      />
      <ToolbarButton caption="End" label="End Verify" icon={ClipboardCheck} onPress={onEnd} />
    </Panel>
  );
}

interface ToolbarButtonProps {
  caption: string;
  /** What a screen reader announces instead of `caption`. */
  label?: string;
  icon: LucideIcon;
  isExpanded?: boolean;
  onPress: () => void;
}

function ToolbarButton(props: ToolbarButtonProps): ReactNode {
  const { caption, label, icon: Icon, isExpanded, onPress } = props;
  const color = isExpanded ? 'onPrimary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isExpanded && styles.expanded,
        pressed && styles.pressed,
      ]}
    >
      <Icon size={20} color={CAMERA_COLORS[color]} />
      <Text variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {caption}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderRightWidth: 0 },
  button: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: CAMERA_COLORS.outline,
  },
  expanded: { backgroundColor: CAMERA_COLORS.primary },
  pressed: { opacity: PRESSED_OPACITY },
});
