import { useContext, type ComponentProps, type ReactNode, type Ref } from 'react';
import { Text } from 'react-native';

import type { Language } from '@/domain/language';
import { getTextStyle, TEXT_VARIANTS, usePalette, type TextVariant } from '@/theme';

import { FontScalingContext } from './fontScalingContext';
import { useLocale } from './hooks/useLocale';

interface AppTextProps extends ComponentProps<typeof Text> {
  variant: TextVariant;
  color?: string;
  /** The language of this text, where it differs from the app's. It selects the font. */
  language?: Language;
  ref?: Ref<Text>;
}

export function AppText({
  variant,
  color,
  language,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const allowFontScaling = useContext(FontScalingContext);
  const locale = useLocale();

  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        getTextStyle(variant, language ?? locale.language),
        { color: color ?? palette.text, writingDirection: locale.direction },
        style,
      ]}
      {...textProps}
    />
  );
}
