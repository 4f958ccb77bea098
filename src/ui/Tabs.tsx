import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from './theme';

interface Props<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `radio` if the control sets a value rather than switching the content below it. */
  role?: 'tab' | 'radio';
}

/** A segmented control. */
export function Tabs<Value extends string>(props: Props<Value>): ReactNode {
  const { options, value, onChange, role = 'tab' } = props;
  const colors = useColors();
  const borderColor = colors.outline;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      style={[styles.tabs, { backgroundColor: colors.surface, borderColor }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.tab,
              { borderColor },
              pressed && { backgroundColor: colors.pressed },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              variant="control"
              color={isSelected ? 'onPrimary' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderWidth: 1, borderRightWidth: 0 },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
  },
});
