import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props) {
  return <View style={[gap && gaps[gap], fill && styles.fill, style]} {...rest} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      gap="sm"
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

const gapOf = (size: number) => ({ rowGap: size, columnGap: size });
const gaps = StyleSheet.create({
  xs: gapOf(space.xs),
  sm: gapOf(space.sm),
  md: gapOf(space.md),
  lg: gapOf(space.lg),
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
