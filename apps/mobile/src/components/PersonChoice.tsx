import type { Person } from '@tallyslip/core';
import { ScrollView } from 'react-native';
import { Chip } from './Chip';
import { Row } from './layout';

interface Props {
  label: string;
  people: readonly Person[];
  selectedId: string | undefined;
  onSelect(personId: string): void;
  /** Scrolls sideways rather than wrapping, where room is short. */
  oneRow?: boolean;
}

export function PersonChoice({ label, people, selectedId, onSelect, oneRow }: Props) {
  const wraps = !oneRow;
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wraps} style={{ rowGap: 6, columnGap: 6 }}>
      {people.map((person) => (
        <Chip
          key={person.id}
          label={person.name}
          person={person}
          selected={person.id === selectedId}
          onPress={() => onSelect(person.id)}
        />
      ))}
    </Row>
  );
  return wraps ? (
    chips
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      {chips}
    </ScrollView>
  );
}
