import {
  countOf,
  receiptName,
  repaymentOf,
  shareReason,
  statementOf,
  transferRoute,
  type Ledger,
} from '@tallyslip/core';
import { useState } from 'react';
import { TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/state/hooks';
import { space } from '@/theme';

const RECEIPTS_AT_A_TIME = 10;

function Entry({
  label,
  amount,
  variant = 'detail',
}: {
  label: string;
  amount: string;
  variant?: 'detail' | 'strong';
}) {
  return (
    <Row wrap style={{ rowGap: 0, justifyContent: 'flex-end' }}>
      <Text variant={variant} style={{ flexGrow: 1, flexBasis: 120 }}>
        {label}
      </Text>
      <Text variant={variant}>{amount}</Text>
    </Row>
  );
}

/** What makes up one person's balance, receipt by receipt. */
export function PersonLines({ ledger, personId }: { ledger: Ledger; personId: string }) {
  const format = useFormat(ledger.settlement);
  const [shown, setShown] = useState(RECEIPTS_AT_A_TIME);
  const entries = statementOf(ledger, personId);
  return (
    <Card style={{ gap: space.lg, marginBottom: space.md }}>
      {entries.length === 0 && <Text color="muted">Not on any counted receipt.</Text>}
      {entries.slice(0, shown).map(({ receipt, number, items, owedMinor, paidMinor }) => {
        const repayment = repaymentOf(receipt);
        const name = `${number} ${receiptName(receipt)}`;
        return repayment ? (
          <Column key={receipt.id} gap="xs">
            <Text variant="strong">{name}</Text>
            <Entry
              label={transferRoute(ledger.people, repayment)}
              amount={format(repayment.amountMinor)}
            />
          </Column>
        ) : (
          <Column key={receipt.id} gap="xs">
            <Entry variant="strong" label={name} amount={format(owedMinor)} />
            {items.map(({ split, share }) => (
              <Column key={split.id} accessible>
                <Entry label={split.name} amount={format(share.amountMinor)} />
                <Text variant="caption" color="muted">
                  {shareReason(split, share, format)}
                </Text>
              </Column>
            ))}
            {paidMinor !== 0 && (
              <Text variant="control" color="accent">
                {paidMinor > 0 ? 'Paid' : 'Got back'} {format(Math.abs(paidMinor))}
              </Text>
            )}
          </Column>
        );
      })}
      {entries.length > shown && (
        <TextButton
          icon="chevron-down"
          label={`Show more (${countOf(entries.length - shown, 'receipt')} left)`}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Card>
  );
}
