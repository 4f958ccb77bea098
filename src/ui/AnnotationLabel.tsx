import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PositionedLabel } from '../core/verify/annotationLabels';
import { Text } from './Text';
import { CAMERA_COLORS, SPACING } from './theme';

const MAX_WIDTH = 180;

/** A label whose leader line ends at `label.x` and `label.y` of the parent view. */
export function AnnotationLabel({ label }: { label: PositionedLabel }): ReactNode {
  const transform = [{ translateX: label.x }, { translateY: label.y }];
  return (
    <View style={[styles.anchor, { transform }]}>
      <Callout text={label.text} />
    </View>
  );
}

// The position changes with every camera frame, and the content does not.
const Callout = memo(function Callout({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.callout}>
      <Text variant="control" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <View style={styles.leaderLine} />
    </View>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: -MAX_WIDTH / 2, pointerEvents: 'none' },
  callout: { position: 'absolute', bottom: 0, width: MAX_WIDTH, alignItems: 'center' },
  text: {
    maxWidth: MAX_WIDTH,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: CAMERA_COLORS.text,
    backgroundColor: CAMERA_COLORS.surface,
    color: CAMERA_COLORS.text,
  },
  leaderLine: { width: 2, height: SPACING.xl, backgroundColor: CAMERA_COLORS.text },
});
