import type { ReactNode } from 'react';
import { ActivityIndicator, type ViewStyle } from 'react-native';

import { useColors, type ColorName } from './theme';

interface Props {
  /** What a screen reader announces. */
  label: string;
  color?: ColorName;
  style?: ViewStyle;
}

export function Spinner({ label, color = 'primary', style }: Props): ReactNode {
  const colors = useColors();
  // The native `ActivityIndicator` ignores `aria-label`.
  return (
    <ActivityIndicator accessible accessibilityLabel={label} color={colors[color]} style={style} />
  );
}
