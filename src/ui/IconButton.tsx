import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, useColors, type ColorName } from './theme';

interface Props {
  /** What a screen reader announces. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  /** Draws a filled, outlined square, as a button over an image needs. */
  hasBackground?: boolean;
  isDisabled?: boolean;
}

export const IconButton = memo(function IconButton(props: Props): ReactNode {
  const { label, icon: Icon, onPress, color = 'text', hasBackground, isDisabled } = props;
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        hasBackground && {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          borderWidth: 1,
        },
        (pressed || isDisabled) && { opacity: DISABLED_OPACITY },
      ]}
    >
      <Icon size={22} color={colors[color]} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
