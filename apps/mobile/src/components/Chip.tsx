import { personColor, type Person } from '@tallyslip/core';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, useScheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  /** A figure under the label. Chips that have one share their row evenly. */
  detail?: string;
  onPress(): void;
  /** Makes it one of a set of choices. Without it, the chip is a button. */
  selected?: boolean;
  icon?: IconName;
  /** Lends the chip their colour. */
  person?: Person;
}

export function Chip({ label, detail, onPress, selected, icon, person }: Props) {
  const colors = useColors();
  const scheme = useScheme();
  const tint = person ? personColor(person)[scheme] : colors.accent;
  return (
    <Tappable
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      onPress={() => onPress()}
      style={[
        styles.chip,
        person && styles.name,
        !!detail && styles.stacked,
        selected
          ? { backgroundColor: tint, borderColor: tint }
          : { backgroundColor: colors.surface, borderColor: colors.hairline },
      ]}
    >
      {icon && <Icon name={icon} size={15} color="accent" />}
      {person && (
        <View style={[styles.dot, { backgroundColor: selected ? colors.onAccent : tint }]} />
      )}
      <Text variant="control" color={selected ? 'onAccent' : 'text'} numberOfLines={1}>
        {label}
      </Text>
      {!!detail && (
        <Text variant="caption" color={selected ? 'onAccent' : 'muted'}>
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  stacked: { flexDirection: 'column', flexGrow: 1, gap: 0, paddingVertical: space.sm },
  name: { maxWidth: 160 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
