import { addPerson, inSequence, validName, type Ledger } from '@tallyslip/core';
import { useEffect, useEffectEvent } from 'react';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { useEntryForm } from '@/components/use-entry-form';
import { useSummaries } from '@/features/settlements/use-summaries';
import { orShowFailure } from '@/state/failures';
import { useAction, useSession } from '@/state/hooks';
import { changeLedger } from '@/state/ledger-actions';

const SETTLEMENTS_SEARCHED = 20;
const GROUPS_OFFERED = 3;

function EarlierGroups({ settlementId }: { settlementId: string }) {
  const session = useSession();
  const { run } = useAction();
  const { summaries = [] } = useSummaries(SETTLEMENTS_SEARCHED);
  const groups = summaries
    .filter(({ id, people }) => id !== settlementId && people.length > 0)
    .map(({ id, title, people }) => ({ id, title, names: people.map(({ name }) => name) }))
    .filter(({ names }, at, all) => all.findIndex((one) => `${one.names}` === `${names}`) === at)
    .slice(0, GROUPS_OFFERED);
  if (groups.length === 0) return null;

  const addAll = (names: string[]) =>
    run('Could not add them', () =>
      changeLedger(session, settlementId, inSequence(...names.map(addPerson))),
    );
  return (
    <Section label="Or the same people as">
      {groups.map(({ id, title, names }) => (
        <ListRow
          key={id}
          leading={<Icon name="users" color="accent" />}
          label={title}
          detail={names.join(', ')}
          onPress={() => addAll(names)}
        />
      ))}
    </Section>
  );
}

/** Names go in one after another, on Return. */
export function AddPeople({ ledger, autoFocus }: { ledger: Ledger; autoFocus: boolean }) {
  const session = useSession();
  const { settlement, people } = ledger;
  const form = useEntryForm({ name: '' }, { name: ({ name }) => validName(name, people) });

  const add = () => {
    const { name } = form.values;
    if (form.errors.name) return;
    // Cleared before saving, so that the next name's first letters are not lost.
    form.reset();
    void orShowFailure(session.services, `Could not add ${name}`, () =>
      changeLedger(session, settlement.id, addPerson(name)),
    ).then((saved) => saved || form.set({ name }));
  };
  // The last name of a list is often typed without a Return.
  const addOnLeaving = useEffectEvent(add);
  useEffect(() => () => addOnLeaving(), []);

  return (
    <>
      <TextField
        label="Add a person"
        placeholder="Name, then Return"
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={add}
        suffix={<IconButton icon="plus" color="accent" label="Add person" onPress={add} />}
        {...form.field('name')}
      />
      {people.length === 0 && <EarlierGroups settlementId={settlement.id} />}
    </>
  );
}
