import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { TYPOGRAPHY, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
