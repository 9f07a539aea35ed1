import { attempt, nameOf, setPayments, sumOf, tipTotal } from '@tallyslip/core';
import { Button } from '@/components/Button';
import { useClose } from '@/components/leaving';
import { PersonChoice } from '@/components/PersonChoice';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useEntryForm } from '@/components/use-entry-form';
import type { Scoped } from '../receipt-scope';
import { AmountChecklist } from './ShareRows';
import { parseShares, remainderText, typeShares } from './typed-shares';

export function PayersSheet({ scope }: Scoped) {
  const { ledger, receipt, breakdown, format, change } = scope;
  const { people } = ledger;
  const close = useClose();
  const form = useEntryForm(
    { paid: typeShares(receipt.payments, scope) },
    { paid: ({ paid }) => parseShares(paid, scope) },
  );
  const total = Math.abs(receipt.printedTotalMinor ?? 0);
  const tip = tipTotal(receipt, people);

  const typed = attempt(() => parseShares(form.values.paid, scope)).value ?? [];
  // One ticked person with no amount typed paid it all.
  const ticked = typed.map((one) => ({
    ...one,
    amountMinor: one.amountMinor || (typed.length === 1 ? total : 0),
  }));
  const payers = ticked.filter(({ amountMinor }) => amountMinor > 0);
  const [mainPayer, second] = payers;
  const disabledReason =
    receipt.printedTotalMinor === null
      ? 'Enter the printed total first'
      : (form.errors.paid ??
        remainderText(total - sumOf(payers, (one) => one.amountMinor), format));
  const canSplitOffTip =
    payers.length <= 2 && breakdown.differenceMinor === 0 && tip > 0 && tip < total;
  const save = () =>
    form.submit(async () => {
      if (await change(setPayments(payers))) close();
    });

  return (
    <Sheet
      title="Who paid?"
      hasUnsavedInput={form.isDirty}
      footer={<Button fill label="Save" disabledReason={disabledReason} onPress={save} />}
    >
      <Section label={`Payments towards ${format(total)}`}>
        <AmountChecklist
          wholeMinor={total}
          scope={scope}
          typed={form.values.paid}
          onChange={(paid) => form.set({ paid })}
        />
      </Section>
      {canSplitOffTip && !mainPayer && (
        <Text color="muted">For a tip paid apart, first tick who paid the bill.</Text>
      )}
      {canSplitOffTip && mainPayer && (
        <Section
          label={`If not ${nameOf(people, mainPayer.personId)}, who paid the ${format(tip)} tip?`}
        >
          <PersonChoice
            label="Tip paid by"
            people={people.filter(({ id }) => id !== mainPayer.personId)}
            selectedId={second?.amountMinor === tip ? second.personId : undefined}
            onSelect={(personId) =>
              form.set({
                paid: typeShares(
                  [
                    { ...mainPayer, amountMinor: total - tip },
                    { personId, amountMinor: tip },
                  ],
                  scope,
                ),
              })
            }
          />
        </Section>
      )}
    </Sheet>
  );
}
