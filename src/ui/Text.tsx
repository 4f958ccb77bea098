import { memo, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { MaxFontScaleContext, TYPOGRAPHY, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const { lineHeight, ...fontStyle } = TYPOGRAPHY[variant];
  // `adjustsFontSizeToFit` does not scale `lineHeight`, so a line that is too high would never fit.
  const lineStyle = !props.adjustsFontSizeToFit && { lineHeight };
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[fontStyle, lineStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
});
