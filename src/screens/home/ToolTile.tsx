import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DraftingGrid } from '../../ui/DraftingGrid';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';
import { ToolDrawing, type Drawing } from './ToolDrawing';

interface Props {
  title: string;
  description: string;
  drawing: Drawing;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ToolTile({ title, description, drawing, onPress, isDisabled }: Props): ReactNode {
  const colors = useColors();
  const lineColor = isDisabled ? colors.outline : colors.onHeader;
  const Indicator = isDisabled ? Lock : ArrowRight;
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: pressed ? colors.pressed : colors.surface, borderColor: colors.rule },
      ]}
    >
      <View style={[styles.drawingFrame, !isDisabled && { backgroundColor: colors.header }]}>
        <DraftingGrid color={lineColor} />
        <ToolDrawing drawing={drawing} color={lineColor} />
      </View>
      <View style={styles.texts}>
        <Text variant="title" color={isDisabled ? 'secondary' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      <Indicator size={22} color={isDisabled ? colors.outline : colors.primary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 98,
    paddingRight: SPACING.md,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  drawingFrame: { width: 96, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, padding: SPACING.md, gap: 2 },
});
