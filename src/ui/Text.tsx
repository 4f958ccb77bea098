import { use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { MaxFontScaleContext, TYPOGRAPHY, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const colors = useColors();
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  // Fitting scales only the font, so a fixed line that is a fraction too high never fits.
  const line = !props.adjustsFontSizeToFit && { lineHeight };
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[font, line, { color: colors[color] }, style]}
      {...props}
    />
  );
}
