import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, useColors, type ColorName } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2;
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0 },
});

export function Text(props: Props) {
  const { variant = 'body', color = 'text', align = 'left', heading, style, ...rest } = props;
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[styles.base, variants[variant], { color: colors[color], textAlign: align }, style]}
      {...rest}
    />
  );
}
