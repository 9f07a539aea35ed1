import {
  assignRest,
  countOf,
  isReturnSlip,
  nameOf,
  setSolePayer,
  type Receipt,
} from '@tallyslip/core';
import { router } from 'expo-router';
import { TextButton } from '@/components/Button';
import { Column, Row } from '@/components/layout';
import { PersonChoice } from '@/components/PersonChoice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { settlementHref } from '@/routes';
import { space, TOUCH_TARGET } from '@/theme';
import type { Scoped } from './receipt-scope';
import { ReceiptFields } from './ReceiptFields';
import { ReceiptNotices } from './ReceiptNotices';
import type { Brush } from './use-brush';

const payerLabel = (receipt: Receipt) => (isReturnSlip(receipt) ? 'Refunded to' : 'Paid by');

function Payers({ scope }: Scoped) {
  const { address, ledger, receipt, readOnly, format, change, open } = scope;
  const { people } = ledger;
  const { payments } = receipt;
  if (people.length === 0) {
    const href = settlementHref(address.settlementId, 'people-sheet');
    return (
      <TextButton
        icon="user-plus"
        label="Add the people first"
        onPress={() => router.navigate(href)}
      />
    );
  }
  const listed = payments.map(
    (one) => `${nameOf(people, one.personId)} ${format(one.amountMinor ?? 0)}`,
  );
  return (
    <Row>
      <Column fill>
        {readOnly || payments.length > 1 ? (
          <Text>{listed.join(' · ') || 'Nobody'}</Text>
        ) : (
          <PersonChoice
            oneRow
            label={payerLabel(receipt)}
            people={people}
            selectedId={payments[0]?.personId}
            onSelect={(id) => change(setSolePayer(id))}
          />
        )}
      </Column>
      {!readOnly && people.length > 1 && (
        <TextButton
          label={payments.length > 1 ? 'Change payers' : 'Several'}
          onPress={() => open('payers-sheet')}
        />
      )}
    </Row>
  );
}

export function ReceiptHeader({ scope, brush }: Scoped & { brush: Brush }) {
  const { ledger, receipt, breakdown, change } = scope;
  const hasRest =
    ledger.people.length > 0 && breakdown.problems.some(({ kind }) => kind === 'unassigned');
  return (
    <Column style={{ paddingHorizontal: space.lg, paddingTop: space.sm }}>
      <Column gap="sm">
        <ReceiptNotices scope={scope} />
        <ReceiptFields scope={scope} />
        <Column gap="xs">
          <Text variant="caption" color="muted">
            {payerLabel(receipt)}
          </Text>
          <Payers scope={scope} />
        </Column>
      </Column>

      <Section
        label={receipt.lines.length > 0 ? countOf(receipt.lines.length, 'line') : 'Lines'}
        accessory={
          <Column style={{ minHeight: TOUCH_TARGET }}>
            {hasRest && (
              <TextButton
                icon="users"
                label="Everyone on the rest"
                onPress={() => change(assignRest(brush.everyone))}
              />
            )}
          </Column>
        }
      />
    </Column>
  );
}
