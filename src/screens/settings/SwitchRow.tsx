import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { ListRow } from '../../ui/ListRow';
import { DISABLED_OPACITY, useColors } from '../../ui/theme';

interface Props {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, so the switch moves only when `isOn` has changed. */
export function SwitchRow({ title, subtitle, isOn, onChange, isDisabled }: Props): ReactNode {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none', opacity: isDisabled ? DISABLED_OPACITY : 1 }}>
      <Switch
        value={isOn}
        disabled={isDisabled}
        trackColor={{ false: colors.rule, true: colors.primary }}
        ios_backgroundColor={colors.rule}
        thumbColor={colors.onHeader}
      />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && { backgroundColor: colors.pressed }}
    >
      <ListRow title={title} subtitle={subtitle} trailing={indicator} />
    </Pressable>
  );
}
