import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { MapOverlay } from '../../core/verify/MapOverlay';
import { AnnotationLabel } from '../../ui/AnnotationLabel';
import { CAMERA_COLORS } from '../../ui/theme';

interface Props {
  overlay: MapOverlay;
  /** Shows where a new annotation would be placed. */
  hasCrosshair: boolean;
}

/** The only part of the screen that renders for every camera frame. */
export function LabelLayer({ overlay, hasCrosshair }: Props): ReactNode {
  const labels = useStore(overlay.labelStore);
  return (
    <View
      testID="label-layer"
      style={[StyleSheet.absoluteFill, styles.layer]}
      onLayout={({ nativeEvent }) => overlay.setViewSize(nativeEvent.layout)}
    >
      {labels.map((label) => (
        <AnnotationLabel key={label.id} label={label} />
      ))}
      {hasCrosshair && CROSSHAIR}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  crosshair: { position: 'absolute' },
});

// A light stroke on a wider dark one is visible on any image, and leaves the target uncovered.
const CROSSHAIR = (
  <View>
    <Crosshair size={40} strokeWidth={3.5} color={CAMERA_COLORS.background} />
    <View style={styles.crosshair}>
      <Crosshair size={40} strokeWidth={1.5} color={CAMERA_COLORS.text} />
    </View>
  </View>
);
