import { useContext, type ComponentProps, type ReactNode, type Ref } from 'react';
import { PixelRatio, Platform, Text } from 'react-native';

import type { Language } from '@/domain/language';
import { getTextStyle, TEXT_VARIANTS, usePalette, type TextVariant } from '@/theme';

import { FontScalingContext } from './fontScalingContext';
import { useLocale } from './hooks/useLocale';

interface AppTextProps extends ComponentProps<typeof Text> {
  variant: TextVariant;
  color?: string;
  /** The language of this text, where it differs from the app's. It selects the font. */
  language?: Language;
  maxFontSizeMultiplier?: number;
  ref?: Ref<Text>;
}

/** iOS mirrors only an explicit alignment in a right-to-left layout. */
const START_ALIGNMENT = Platform.select({ ios: { textAlign: 'left' } as const });

export function AppText({
  variant,
  color,
  language,
  maxFontSizeMultiplier = TEXT_VARIANTS[variant].maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const allowFontScaling = useContext(FontScalingContext);
  const locale = useLocale();
  const { lineHeight, ...fontStyle } = getTextStyle(variant, language ?? locale.language);
  // When Android caps or shrinks a font size, it leaves an explicit line height as it was.
  const isResized =
    textProps.adjustsFontSizeToFit || PixelRatio.getFontScale() > maxFontSizeMultiplier;

  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        fontStyle,
        START_ALIGNMENT,
        !isResized && { lineHeight },
        { color: color ?? palette.text, writingDirection: locale.direction },
        style,
      ]}
      {...textProps}
    />
  );
}
