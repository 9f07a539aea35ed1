import {
  checkCharged,
  convertReceipt,
  formatMoney,
  undoConversion,
  type Minor,
  type ReceiptEdit,
} from '@tallyslip/core';
import { dequal } from 'dequal';
import { Button } from '@/components/Button';
import { useClose } from '@/components/leaving';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { NumberField } from '@/components/TextField';
import { useEntryForm } from '@/components/use-entry-form';
import type { Scoped } from '../receipt-scope';
import { useLastConversion } from '../use-last-conversion';
import { parseMagnitude, typedMagnitude } from './typed-shares';

export function ChargedSheet({ scope: { ledger, receipt, breakdown, locale, change } }: Scoped) {
  const close = useClose();
  const { foreign = ledger.settlement } = receipt;
  const home = { currency: ledger.settlement, locale };
  const total = receipt.printedTotalMinor ?? 0;
  const last = useLastConversion(receipt);
  const form = useEntryForm(
    { charged: last ? typedMagnitude(last.printedTotalMinor ?? 0, home) : '' },
    { charged: ({ charged }) => checkCharged(parseMagnitude(charged, home)) },
  );
  // The same charge keeps its payments, which scaling there and back could shift by a unit.
  const convertTo =
    (chargedMinor: Minor): ReceiptEdit =>
    (current, ...rest) => {
      const converted = convertReceipt(chargedMinor)(current, ...rest);
      const unchanged =
        last?.printedTotalMinor === converted.printedTotalMinor &&
        last.foreign?.totalMinor === converted.foreign?.totalMinor &&
        dequal(undoConversion(last, ...rest).payments, current.payments);
      return unchanged ? { ...converted, payments: last.payments } : converted;
    };
  const convert = () =>
    form.submit(async ({ charged }) => {
      if (await change(convertTo(parseMagnitude(charged, home)))) close();
    });
  const disabledReason =
    breakdown.differenceMinor === 0
      ? undefined
      : `Make the lines add up in ${foreign.currencyCode} first`;

  return (
    <Sheet
      title={`What did ${formatMoney(receipt.foreign?.totalMinor ?? total, foreign, locale)} cost?`}
      hasUnsavedInput={form.isDirty}
      footer={<Button fill label="Convert" disabledReason={disabledReason} onPress={convert} />}
    >
      <Text color="muted">
        Enter what the card was charged, with any fees, as the bank shows it. Every line is scaled
        to sum to exactly that.
      </Text>
      <NumberField
        autoFocus
        label="Amount charged"
        suffix={home.currency.currencyCode}
        onSubmitEditing={convert}
        {...form.field('charged')}
      />
    </Sheet>
  );
}
