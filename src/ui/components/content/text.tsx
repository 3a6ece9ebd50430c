import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { isolateText, useLanguage } from '@/i18n';
import { getLanguageDirection } from '@/models/language';
import {
  colors,
  fontFamilies,
  lineHeightRatios,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '@/ui/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  align?: 'start' | 'center';
}

/** Right to left, Latin text with a number or punctuation at an edge is reordered: "mg 625". */
function needsIsolation(text: string): boolean {
  const isLatinOnly = /[a-z]/i.test(text) && !/[\u0600-\u06ff]/.test(text);
  return isLatinOnly && /^[^a-z]|[^a-z0-9]$/i.test(text);
}

export function Text({
  variant = 'body',
  weight,
  color = colors.text,
  align = 'start',
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { language } = useLanguage();
  const direction = getLanguageDirection(language);
  const { fontSize, weight: variantWeight } = textVariants[variant];

  return (
    <NativeText
      // Titles are large already, and at 200% one word of them is wider than a small phone.
      maxFontSizeMultiplier={fontSize >= textVariants.title.fontSize ? 1.4 : 2}
      {...props}
      style={[
        {
          color,
          fontSize,
          fontFamily: fontFamilies[weight ?? variantWeight],
          lineHeight: Math.round(fontSize * lineHeightRatios[language]),
          // An explicit direction keeps a Latin name at the start edge of an Arabic row.
          writingDirection: direction,
        },
        align === 'center' && { textAlign: 'center' },
        style,
      ]}
    >
      {direction === 'rtl' && typeof children === 'string' && needsIsolation(children)
        ? isolateText(children)
        : children}
    </NativeText>
  );
}
