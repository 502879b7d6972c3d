import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, tw } from '../theme';

// Text inside fixed-size controls follows the system's font size less far than running text.
const VARIANTS = {
  scale: { classes: 'font-regular text-scale text-dim', maxScale: 1 },
  channel: { classes: 'font-strong text-scale text-text', maxScale: 1.2 },
  caption: { classes: 'font-regular text-caption text-dim', maxScale: 1.3 },
  section: { classes: 'font-strong text-caption text-dim uppercase', maxScale: 1.3 },
  label: { classes: 'font-strong text-body text-text', maxScale: 1.2 },
  body: { classes: 'font-regular text-body text-text', maxScale: 2 },
  heading: { classes: 'font-strong text-heading text-text', maxScale: 2 },
  title: { classes: 'font-strong text-title text-text', maxScale: 1.5 },
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: keyof typeof colors;
  /** Gives digits one width, so that a changing figure does not jitter. */
  isFigure?: boolean;
}

export function Text({ variant = 'body', color, isFigure, style, ...props }: TextProps) {
  const { classes, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        tw.style(classes, isFigure && 'tabular-nums'),
        color && { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
