import { personColor, type Person } from '@tallyslip/core';
import { StyleSheet, View } from 'react-native';
import { radius, useScheme } from '@/theme';
import { Text } from './Text';

/** "AL" for Ana Lima, and "An" for Ana, so that she differs from Alex. */
function initialsOf(name: string): string {
  const [first = [], second] = (name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [name]).map(
    (word) => [...word],
  );
  // Other scripts' letters are too wide, or join up, so they stand alone.
  if (!/^[0-\u052f]/.test(first.join(''))) return first[0] ?? '';
  return (first[0]?.toUpperCase() ?? '') + (second?.[0]?.toUpperCase() ?? first[1] ?? '');
}

export function Avatar({ person, size = 32 }: { person: Person; size?: number }) {
  const backgroundColor = personColor(person)[useScheme()];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="caption"
        color="onAccent"
        allowFontScaling={false}
        style={size < 28 && styles.small}
      >
        {initialsOf(person.name)}
      </Text>
    </View>
  );
}

export function Avatars({ people, most = 6 }: { people: readonly Person[]; most?: number }) {
  const shown = people.length > most ? people.slice(0, most - 1) : people;
  return (
    <View aria-hidden style={styles.group}>
      {shown.map((person) => (
        <Avatar key={person.id} person={person} size={24} />
      ))}
      {shown !== people && (
        <Text variant="caption" color="muted">
          +{people.length - shown.length}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  small: { fontSize: 11 },
  group: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
