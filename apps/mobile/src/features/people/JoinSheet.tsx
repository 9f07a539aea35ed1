import {
  countOf,
  formatDay,
  joinableReceipts,
  joinReceipts,
  nameOf,
  numberedName,
  sumOf,
} from '@tallyslip/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { SelectAll } from '@/components/SelectAll';
import { withChoice } from '@/components/selection';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSaveAndClose } from '@/features/settlements/use-save-and-close';
import { useFormat, useLedger, useServices } from '@/state/hooks';

export function JoinSheet() {
  const ledger = useLedger();
  const format = useFormat(ledger.settlement);
  const { personId } = useLocalSearchParams<{ personId: string }>();
  const { locale } = useServices();
  const saveAndClose = useSaveAndClose();
  const [chosen, setChosen] = useState<string[]>([]);
  const name = nameOf(ledger.people, personId);
  const joinable = joinableReceipts(ledger, personId);

  return (
    <Sheet
      title={`Which did ${name} share?`}
      hasUnsavedInput={chosen.length > 0}
      footer={
        <Button
          fill
          label={
            chosen.length > 0 ? `Add to ${countOf(chosen.length, 'receipt')}` : 'Add to receipts'
          }
          disabledReason={chosen.length === 0 ? 'Tick at least one' : undefined}
          onPress={() => saveAndClose(`Could not add ${name}`, joinReceipts(personId, chosen))}
        />
      }
    >
      <Text color="muted">
        {name} joins the lines that everyone on a receipt shared equally. Those receipts then need
        reviewing again.
      </Text>
      <Section
        label="Receipts"
        accessory={
          <SelectAll
            all={joinable.map(({ receipt }) => receipt.id)}
            chosen={chosen}
            onChange={setChosen}
          />
        }
      >
        {joinable.map(({ receipt, lines }) => (
          <CheckRow
            key={receipt.id}
            label={numberedName(receipt, ledger.receipts.indexOf(receipt))}
            detail={`${receipt.date ? formatDay(receipt.date, locale) : 'No date'} · ${countOf(lines.length, 'line')} shared by ${lines[0]?.shares.length} · ${format(sumOf(lines, (line) => line.amountMinor))}`}
            value={chosen.includes(receipt.id)}
            onChange={(ticked) => setChosen(withChoice(chosen, receipt.id, ticked))}
          />
        ))}
      </Section>
    </Sheet>
  );
}
