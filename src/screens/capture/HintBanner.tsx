import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptureHint } from '../../core/capture/HintSelector';
import { HINT_TEXTS } from '../../ui/camera/hintTexts';
import { Text } from '../../ui/Text';
import { SPACING, useColors, type Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const HINT_STYLES: Record<CaptureHint, { icon: LucideIcon; tone?: Tone }> = {
  initializing: { icon: MoveHorizontal, tone: 'primary' },
  tracking_lost: { icon: LocateOff, tone: 'danger' },
  insufficient_light: { icon: Lightbulb },
  insufficient_features: { icon: ScanSearch },
  excessive_motion: { icon: Gauge },
  rotation_without_translation: { icon: Footprints },
  overheating: { icon: Thermometer },
};

/** Filled and larger than a `Banner`, because the operator reads it at a glance while walking. */
export function HintBanner({ hint }: { hint: CaptureHint }): ReactNode {
  const text = HINT_TEXTS[hint];
  const { icon: Icon, tone = 'warning' } = HINT_STYLES[hint];
  const colors = useColors();
  useAnnouncement(text);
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
