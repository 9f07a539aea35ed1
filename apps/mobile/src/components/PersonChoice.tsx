import type { Person } from '@tallyslip/core';
import { ScrollView } from 'react-native';
import { Chip } from './Chip';
import { Row } from './layout';

const MOST_TO_WRAP = 8;

interface Props {
  label: string;
  people: readonly Person[];
  selectedId: string | undefined;
  onSelect(personId: string): void;
}

/** One of the people, in one tap. A large group scrolls sideways rather than filling the screen. */
export function PersonChoice({ label, people, selectedId, onSelect }: Props) {
  const wraps = people.length <= MOST_TO_WRAP;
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
