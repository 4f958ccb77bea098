import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CAMERA_COLORS } from '../../ui/theme';

/** An outlined background that keeps its content legible over the camera image. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.panel, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: {
    borderWidth: 1,
    borderColor: CAMERA_COLORS.outline,
    backgroundColor: CAMERA_COLORS.surface,
  },
});
