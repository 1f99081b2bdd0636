import { createContext, type ReactNode, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors } from '../theme/tokens';
import { type TextVariant, typography } from '../theme/typography';

interface TextColors {
  primary: string;
  secondary: string;
}

/** Provided by `Card`, so that text on a red or cream fill is dark without a prop. */
export const TextColorContext = createContext<TextColors>({
  primary: colors.textPrimary,
  secondary: colors.textSecondary,
});

const MAX_SCALED_FONT_SIZE = 36;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: keyof TextColors;
  /** A colour token. It overrides `tone`. */
  color?: string;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text(props: TextProps): ReactNode {
  const { variant = 'body', tone = 'primary', color, align, grow, style, ...nativeProps } = props;
  const textColors = useContext(TextColorContext);
  return (
    <NativeText
      // Titles are large already; scaling them further would break words across lines.
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)}
      {...nativeProps}
      style={[
        typography[variant],
        { color: color ?? textColors[tone], textAlign: align },
        grow ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}
