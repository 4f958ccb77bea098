import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { DISABLED_OPACITY, SPACING, useColors } from './theme';

const SELECTION_ICONS = {
  radio: { checked: CircleDot, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface Selection {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Content before the title, such as a thumbnail. */
  leading?: ReactNode;
  /** Content after the title. It may be a button only in a row without `onPress`. */
  trailing?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the row a radio button or a checkbox instead of a link to another screen. */
  selection?: Selection;
  isDisabled?: boolean;
}

export function ListRow(props: Props): ReactNode {
  const { title, subtitle, icon: Icon, onPress, selection, isDisabled } = props;
  const colors = useColors();
  const content = (
    <>
      {Icon && <Icon size={22} color={colors.primary} />}
      {props.leading}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
        {props.children}
      </View>
      {props.trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const Indicator = selection
    ? SELECTION_ICONS[selection.role][selection.isChecked ? 'checked' : 'unchecked']
    : ChevronRight;
  return (
    <Pressable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={props.onLongPress}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.pressed },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {content}
      <Indicator size={22} color={selection?.isChecked ? colors.primary : colors.outline} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    padding: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
