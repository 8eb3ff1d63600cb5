import { useContext, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONT_FAMILIES, ONEST_LINE_HEIGHT, usePalette, type FontWeight } from '@/theme';

import { FontScalingContext } from './fontScalingContext';

interface NumberTextProps extends TextProps {
  size: number;
  weight?: FontWeight;
  color?: string;
}

/** Numbers and expressions: in Onest and left to right, whatever the language. */
export function NumberText({
  size,
  weight = 400,
  color,
  style,
  ...textProps
}: NumberTextProps): ReactNode {
  const palette = usePalette();
  const allowFontScaling = useContext(FontScalingContext);

  return (
    <Text
      allowFontScaling={allowFontScaling}
      numberOfLines={1}
      maxFontSizeMultiplier={2}
      style={[
        {
          color: color ?? palette.text,
          fontFamily: FONT_FAMILIES[weight],
          fontSize: size,
          direction: 'ltr',
          writingDirection: 'ltr',
        },
        // Android does not shrink an explicit line height along with the font size.
        !textProps.adjustsFontSizeToFit && { lineHeight: Math.ceil(size * ONEST_LINE_HEIGHT) },
        style,
      ]}
      {...textProps}
    />
  );
}
