import { attempt, parseWeight, sumOf, type Minor, type Person, type Split } from '@tallyslip/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/layout';
import { CheckRow, ListRow } from '@/components/rows';
import { withChoice } from '@/components/selection';
import { Text } from '@/components/Text';
import { NumberField } from '@/components/TextField';
import { space } from '@/theme';
import type { Scoped } from '../receipt-scope';
import {
  forPeople,
  parseMagnitude,
  parseShares,
  typedMagnitude,
  type TypedShares,
} from './typed-shares';

/** The width of a field that shows so many figures whole. */
function useFieldWidth() {
  const { fontScale } = useWindowDimensions();
  return (figures: number) => Math.min(32 + 10 * figures * fontScale, 200 * fontScale);
}

interface SplitProps extends Scoped {
  /** Undefined while the form cannot be worked out. */
  split: Split | undefined;
}

function LiveShare({ scope, split, person }: SplitProps & { person: Person }) {
  const share = split?.shares.find(({ personId }) => personId === person.id);
  return share ? <Text variant="strong">{scope.format(share.amountMinor)}</Text> : null;
}

/** Each person's share, where the organizer does not choose who takes part. */
export function ShareList({ scope, split }: SplitProps) {
  return scope.ledger.people
    .filter(({ id }) => split?.shares.some(({ personId }) => personId === id))
    .map((person) => (
      <View key={person.id} accessible testID="share">
        <ListRow
          leading={<Avatar person={person} size={28} />}
          label={person.name}
          trailing={<LiveShare {...{ scope, split, person }} />}
        />
      </View>
    ));
}

interface ChoiceProps extends SplitProps {
  typed: TypedShares;
  onChange(typed: TypedShares): void;
  /** What stands beside a ticked person. */
  control?: ((person: Person) => ReactNode) | undefined;
}

/** A checkbox for each person, with their share as it would be. */
export function PeopleChecklist({ scope, split, typed, onChange, control }: ChoiceProps) {
  const ticked = Object.keys(typed);
  return scope.ledger.people.map((person) => (
    <CheckRow
      key={person.id}
      leading={<Avatar person={person} size={28} />}
      label={person.name}
      trailing={<LiveShare {...{ scope, split, person }} />}
      value={ticked.includes(person.id)}
      onChange={(on) => onChange(forPeople(typed, withChoice(ticked, person.id, on)))}
      control={ticked.includes(person.id) && control?.(person)}
    />
  ));
}

/** A checkbox and an amount for each person. */
export function AmountChecklist({
  scope,
  typed,
  onChange,
  wholeMinor,
}: Omit<ChoiceProps, 'split' | 'control'> & { wholeMinor: Minor | undefined }) {
  const given = attempt(() => sumOf(parseShares(typed, scope), (share) => share.amountMinor)).value;
  const rest = given === undefined ? 0 : Math.abs(wholeMinor ?? 0) - given;
  const widthFor = useFieldWidth();
  const amountField = ({ id, name }: Person) => {
    const text = typed[id] ?? '';
    return (
      <View style={[styles.amount, { width: widthFor(Math.max(text.length, 9)) }]}>
        <NumberField
          hideLabel
          label={`Amount for ${name}`}
          placeholder={rest > 0 ? 'Rest?' : scope.format(0)}
          value={text}
          error={text.trim() ? attempt(() => parseMagnitude(text, scope)).error : undefined}
          onChangeText={(text) => onChange({ ...typed, [id]: text })}
          suffix={
            text === '' &&
            rest > 0 && (
              <IconButton
                icon="corner-down-left"
                color="accent"
                label={`The rest for ${name}`}
                onPress={() => onChange({ ...typed, [id]: typedMagnitude(rest, scope) })}
              />
            )
          }
          style={styles.right}
        />
      </View>
    );
  };
  return (
    <PeopleChecklist {...{ scope, typed, onChange }} split={undefined} control={amountField} />
  );
}

export function WeightStepper({
  name,
  value,
  onChange,
}: {
  name: string;
  value: string;
  onChange(value: string): void;
}) {
  const weight = attempt(() => parseWeight(value)).value ?? 0;
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="minus"
        color="accent"
        label={`One less for ${name}`}
        disabled={weight <= 1}
        onPress={() => onChange(String(weight - 1))}
      />
      <View style={{ width: useFieldWidth()(Math.max(value.length, 2)) }}>
        <NumberField
          hideLabel
          label={`Weight for ${name}`}
          inputMode="numeric"
          value={value}
          onChangeText={onChange}
          style={styles.centre}
        />
      </View>
      <IconButton
        icon="plus"
        color="accent"
        label={`One more for ${name}`}
        onPress={() => onChange(String(weight + 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '100%', paddingVertical: space.xs },
  right: { textAlign: 'right' },
  centre: { textAlign: 'center' },
  stepper: { columnGap: 0, paddingVertical: space.xs },
});
