import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { CaptureHint } from '../../core/capture/HintSelector';
import { Text } from '../../ui/Text';
import { SPACING, useColors, type Tone } from '../../ui/theme';

const HINTS: Record<CaptureHint, { text: string; icon: LucideIcon; tone?: Tone }> = {
  initializing: {
    text: 'Move the phone slowly to start tracking',
    icon: MoveHorizontal,
    tone: 'primary',
  },
  tracking_lost: { text: 'Tracking lost – return to last area', icon: LocateOff, tone: 'danger' },
  insufficient_light: { text: 'Too dark – add light', icon: Lightbulb },
  // ARKit reports darkness with this status too.
  insufficient_features: {
    text: 'Too little texture – aim at well-lit details',
    icon: ScanSearch,
  },
  excessive_motion: { text: 'Move slower', icon: Gauge },
  rotation_without_translation: { text: 'Keep walking while you turn', icon: Footprints },
  overheating: { text: 'Phone too hot – finish soon and let it cool', icon: Thermometer },
};

/** Filled and larger than a `Banner`, because the operator reads it at a glance while walking. */
export function HintBanner({ hint }: { hint: CaptureHint }): ReactNode {
  const { text, icon: Icon, tone = 'warning' } = HINTS[hint];
  const colors = useColors();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: colors[tone] }]}>
      <Icon size={28} color={colors.onPrimary} />
      <Text variant="title" color="onPrimary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
