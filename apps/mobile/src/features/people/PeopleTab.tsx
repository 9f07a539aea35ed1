import { countOf, joinableReceipts, peopleWithoutShare, type Ledger } from '@tallyslip/core';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { TextButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ListRow } from '@/components/rows';
import { ScreenScroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { settlementHref } from '@/routes';
import { AddPeople } from './AddPeople';

export function PeopleTab({ ledger }: { ledger: Ledger }) {
  const { settlement, people } = ledger;
  const isDraft = settlement.status === 'draft';
  const latecomers = peopleWithoutShare(ledger).filter(
    ({ id }) => isDraft && joinableReceipts(ledger, id).length > 0,
  );
  const open = (page: 'person-sheet' | 'join-sheet', personId: string) => {
    Keyboard.dismiss();
    router.navigate(settlementHref(settlement.id, page, { personId }));
  };

  return (
    <ScreenScroll>
      {isDraft && <AddPeople ledger={ledger} autoFocus={people.length === 0} />}
      {latecomers.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          icon="user-plus"
          message={`${name} has no share in any receipt yet.`}
        >
          <TextButton
            label={`Add ${name} to earlier receipts`}
            onPress={() => open('join-sheet', id)}
          />
        </Notice>
      ))}
      {people.length === 0 ? (
        <EmptyState
          icon="users"
          title="Who is splitting?"
          message="Add everyone who paid or had something, yourself too."
        />
      ) : (
        <Section label={countOf(people.length, 'person', 'people')}>
          {people.map((person) => (
            <ListRow
              key={person.id}
              leading={<Avatar person={person} />}
              label={person.name}
              onPress={isDraft ? () => open('person-sheet', person.id) : undefined}
            />
          ))}
        </Section>
      )}
    </ScreenScroll>
  );
}
