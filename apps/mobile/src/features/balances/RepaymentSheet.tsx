import {
  checkRepaid,
  ensure,
  formatMoney,
  formatPlain,
  parseAmount,
  recordRepayment,
  removeReceipt,
  repaymentOf,
  settle,
  transferRoute,
  type Transfer,
} from '@tallyslip/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, TextButton } from '@/components/Button';
import { PersonChoice } from '@/components/PersonChoice';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { FieldError, NumberField } from '@/components/TextField';
import { useEntryForm } from '@/components/use-entry-form';
import { useSaveAndClose } from '@/features/settlements/use-save-and-close';
import { useLedger, useServices } from '@/state/hooks';

const EXPLANATION =
  'Money that one person has already given another. It changes the balances, but not the total spent.';
const SIDES = [
  ['fromId', 'From'],
  ['toId', 'To'],
] as const;

function NewRepayment() {
  const ledger = useLedger();
  const { settlement, people } = ledger;
  const { locale } = useServices();
  const saveAndClose = useSaveAndClose();
  const amountOf = (text: string) => parseAmount(text, settlement, locale);
  const form = useEntryForm(
    { fromId: '', toId: '', amount: '' },
    {
      fromId: ({ fromId }) => ensure(fromId, 'Choose who paid.'),
      toId: ({ fromId, toId }) =>
        ensure(toId && toId !== fromId, 'Choose another person, who got the money.'),
      amount: ({ amount }) => checkRepaid(amountOf(amount)),
    },
  );
  const planned = settle(ledger).transfers.find(
    ({ fromId, toId }) => fromId === form.values.fromId && toId === form.values.toId,
  );
  const inFull = planned && formatPlain(planned.amountMinor, settlement, locale);
  const save = () =>
    form.submit(({ amount, ...sides }) =>
      saveAndClose(
        'Could not record the repayment',
        recordRepayment({ ...sides, amountMinor: amountOf(amount) }),
      ),
    );

  return (
    <Sheet
      title="Record a repayment"
      hasUnsavedInput={form.isDirty}
      footer={<Button fill label="Save" onPress={save} />}
    >
      <Text color="muted">{EXPLANATION}</Text>
      {SIDES.map(([side, label]) => (
        <Section key={side} label={label}>
          <PersonChoice
            label={label}
            people={people}
            selectedId={form.values[side]}
            onSelect={(id) => form.set({ [side]: id })}
          />
          <FieldError message={form.shownError(side)} />
        </Section>
      ))}
      <NumberField
        label="Amount"
        suffix={settlement.currencyCode}
        onSubmitEditing={save}
        {...form.field('amount')}
      />
      {!!inFull && (
        <TextButton
          icon="arrow-right-circle"
          label={`All that is due: ${inFull}`}
          onPress={() => form.set({ amount: inFull })}
        />
      )}
    </Sheet>
  );
}

function RecordedRepayment({ id, transfer }: { id: string; transfer: Transfer }) {
  const { settlement, people } = useLedger();
  const { locale, dialogs } = useServices();
  const saveAndClose = useSaveAndClose();
  async function remove() {
    const confirmed = await dialogs.confirm({
      title: 'Delete this repayment?',
      message: 'The balances will count the money as still owed.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await saveAndClose('Could not delete the repayment', removeReceipt(id));
  }
  return (
    <Sheet
      title="Repayment"
      footer={
        settlement.status === 'draft' && (
          <Button fill variant="danger" label="Delete repayment" onPress={remove} />
        )
      }
    >
      <Text variant="strong">
        {transferRoute(people, transfer)} {formatMoney(transfer.amountMinor, settlement, locale)}
      </Text>
      <Text color="muted">{EXPLANATION}</Text>
    </Sheet>
  );
}

export function RepaymentSheet() {
  const { repaymentId } = useLocalSearchParams<{ repaymentId?: string }>();
  // Held, so that the sheet does not turn into a form while it closes after a deletion.
  const [receipt] = useState(useLedger().receipts.find(({ id }) => id === repaymentId));
  const transfer = receipt && repaymentOf(receipt);
  return transfer ? <RecordedRepayment id={receipt.id} transfer={transfer} /> : <NewRepayment />;
}
