import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors, type ColorName } from './theme';

/** A short state, such as "Saved", in an outlined box. */
export const Badge = memo(function Badge({
  label,
  color,
}: {
  label: string;
  color: ColorName;
}): ReactNode {
  const borderColor = useColors()[color];
  return (
    <View style={[styles.badge, { borderColor }]}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderWidth: 1 },
});
