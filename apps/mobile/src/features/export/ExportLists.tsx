import { numberedName } from '@tallyslip/core';
import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { TextButton } from '@/components/Button';
import { CheckRow, ListRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { withChoice } from '@/components/selection';
import { Text } from '@/components/Text';
import { useLedger } from '@/state/hooks';

const SHOWN_AT_FIRST = 5;

/** A section that holds a long list back, so that what follows it stays within reach. */
function ShortList(props: { label: string; hint: string; noun: string; children: ReactElement[] }) {
  const { label, hint, noun, children } = props;
  const [isWhole, setIsWhole] = useState(children.length <= SHOWN_AT_FIRST + 1);
  if (children.length === 0) return null;
  return (
    <Section label={label}>
      <Text variant="detail" color="muted">
        {hint}
      </Text>
      {isWhole ? children : children.slice(0, SHOWN_AT_FIRST)}
      {!isWhole && (
        <TextButton
          icon="chevron-down"
          label={`Show all ${children.length} ${noun}`}
          onPress={() => setIsWhole(true)}
        />
      )}
    </Section>
  );
}

interface SourceProps {
  withheldIds: readonly string[];
  onChange(withheldIds: readonly string[]): void;
}

export function SourceChoices({ withheldIds, onChange }: SourceProps) {
  const rows = useLedger().receipts.flatMap((receipt, index) => {
    if (!receipt.sourcePath) return [];
    return (
      <CheckRow
        key={receipt.id}
        label={numberedName(receipt, index)}
        value={!withheldIds.includes(receipt.id)}
        onChange={(isShown) => onChange(withChoice(withheldIds, receipt.id, !isShown))}
      />
    );
  });
  return (
    <ShortList
      label="Sources to show"
      hint="Untick one to withhold it. The PDF will say so."
      noun="sources"
    >
      {rows}
    </ShortList>
  );
}

export function OtherWays(props: { onPlan(): void; onStatement(personId: string): void }) {
  const { people } = useLedger();
  return (
    <>
      <ShortList
        label="For one person"
        hint="A PDF with only the receipts that they are on."
        noun="people"
      >
        {people.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} />}
            label={`Statement for ${person.name}`}
            onPress={() => props.onStatement(person.id)}
          />
        ))}
      </ShortList>
      <Section label="For a group chat">
        <ListRow
          label="Share the plan as text"
          detail="Who pays whom, in a few lines"
          onPress={props.onPlan}
        />
      </Section>
    </>
  );
}
