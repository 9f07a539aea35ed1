import { reopen, transferRoute, type Transfer } from '@tallyslip/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { useClose } from '@/components/leaving';
import { CheckRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { withChoice } from '@/components/selection';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSaveAndClose } from '@/features/settlements/use-save-and-close';
import { useFormat, useLedger } from '@/state/hooks';

export function ReopenSheet() {
  const { settlement, people, snapshot } = useLedger();
  const format = useFormat(settlement);
  const saveAndClose = useSaveAndClose();
  const [transfers] = useState(snapshot?.transfers ?? []);
  const [paid, setPaid] = useState<Transfer[]>([]);
  const confirm = () =>
    saveAndClose('Could not reopen', reopen(transfers.filter((one) => paid.includes(one))));

  return (
    <Sheet
      title="Reopen this settlement?"
      footer={
        <>
          <Button fill variant="secondary" label="Cancel" onPress={useClose()} />
          <Button fill label="Reopen" onPress={confirm} />
        </>
      }
    >
      <Text color="muted">
        It becomes a draft, and its finalized figures are discarded.
        {transfers.length > 0 &&
          ' One correction can change who pays whom, so tick the transfers that were already made. They are kept as repayments.'}
      </Text>
      {transfers.length > 0 && (
        <Section label="Already paid">
          {transfers.map((transfer) => (
            <CheckRow
              key={transfer.fromId + transfer.toId}
              label={transferRoute(people, transfer)}
              trailing={<Text variant="strong">{format(transfer.amountMinor)}</Text>}
              value={paid.includes(transfer)}
              onChange={(ticked) => setPaid(withChoice(paid, transfer, ticked))}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
