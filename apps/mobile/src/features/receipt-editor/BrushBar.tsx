import { nameOf, personColor } from '@tallyslip/core';
import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton, TextButton } from '@/components/Button';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { settlementHref } from '@/routes';
import { radius, space, useColors, useScheme } from '@/theme';
import type { Scoped } from './receipt-scope';
import { EVERYONE, type Brush } from './use-brush';

interface SwatchProps {
  brush: Brush;
  choice: string;
  name: string;
  detail: string;
  tint: string;
}

function Swatch({ brush, choice, name, detail, tint }: SwatchProps) {
  const active = brush.choice === choice;
  return (
    <Tappable
      role="radio"
      aria-checked={active}
      onPress={() => brush.choose(active ? null : choice)}
      style={[styles.swatch, { borderColor: tint }, active && { backgroundColor: tint }]}
    >
      <Text
        variant="control"
        color="onAccent"
        numberOfLines={1}
        align="center"
        style={[styles.name, !active && { color: tint }]}
      >
        {name}
      </Text>
      <Text variant="caption" color={active ? 'onAccent' : 'text'} align="center">
        {detail}
      </Text>
    </Tappable>
  );
}

/** Pick a person, then tap their lines. Each one's running total shows under their name. */
export function BrushBar({ scope, brush }: Scoped & { brush: Brush }) {
  const { address, ledger, breakdown, format, open } = scope;
  const { people } = ledger;
  const { choice, everyone } = brush;
  const { accent } = useColors();
  const scheme = useScheme();
  const hint =
    choice === null
      ? 'Pick a person, then tap their lines'
      : `Tap what ${choice === EVERYONE ? 'everyone shared' : `${nameOf(people, choice)} had`}`;

  return (
    <Column gap="xs" style={styles.bar}>
      <Row spread>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {people.length > 0 ? hint : 'Add people to assign the lines'}
        </Text>
        {choice === EVERYONE && (
          <TextButton
            icon="user-minus"
            label="Leave someone out"
            onPress={() => open('everyone-sheet')}
          />
        )}
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.strip}
      >
        <Row role="radiogroup" aria-label="Assign to" style={styles.swatches}>
          {people.length > 1 && (
            <Swatch
              brush={brush}
              choice={EVERYONE}
              name="Everyone"
              detail={
                everyone.length === people.length
                  ? `all ${people.length}`
                  : `${everyone.length} of ${people.length}`
              }
              tint={accent}
            />
          )}
          {people.map((person) => (
            <Swatch
              key={person.id}
              brush={brush}
              choice={person.id}
              name={person.name}
              detail={format(breakdown.owed.get(person.id) ?? 0)}
              tint={personColor(person)[scheme]}
            />
          ))}
        </Row>
        <IconButton
          icon="user-plus"
          color="accent"
          label="Add people"
          onPress={() => router.navigate(settlementHref(address.settlementId, 'people-sheet'))}
        />
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -space.xs },
  bleed: { marginHorizontal: -space.lg },
  strip: { paddingHorizontal: space.lg },
  swatches: { columnGap: 6 },
  name: { maxWidth: 132, alignSelf: 'center' },
  swatch: {
    justifyContent: 'center',
    minWidth: 56,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
});
