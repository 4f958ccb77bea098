import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Text } from './Text';
import { DISABLED_OPACITY, PRESSED_OPACITY, SPACING, useColors, type ColorName } from './theme';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'outline', content: 'text' },
  danger: { fill: 'surface', border: 'danger', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'primary', icon: Icon, isDisabled, isBusy } = props;
  const colors = useColors();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && Icon && <Icon size={20} color={colors[content]} />}
      <Text variant="strong" color={content} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
