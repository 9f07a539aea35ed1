import { assignRest, countOf, nameOf, setSolePayer, tipTotal } from '@tallyslip/core';
import { router } from 'expo-router';
import { TextButton } from '@/components/Button';
import { Column } from '@/components/layout';
import { PersonChoice } from '@/components/PersonChoice';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { settlementHref } from '@/routes';
import { space } from '@/theme';
import type { Scoped } from './receipt-scope';
import { ReceiptFields } from './ReceiptFields';
import { ReceiptNotices } from './ReceiptNotices';
import type { Brush } from './use-brush';

function Payers({ scope }: Scoped) {
  const { address, ledger, receipt, readOnly, format, change, open } = scope;
  const { people } = ledger;
  const { payments } = receipt;
  const more =
    payments.length > 1
      ? 'Change payers'
      : tipTotal(receipt, people) > 0
        ? 'Several, or tip apart'
        : 'Several payers';
  return (
    <Section
      label="Paid by"
      accessory={
        !readOnly &&
        people.length > 1 && <TextButton label={more} onPress={() => open('payers-sheet')} />
      }
    >
      {people.length === 0 ? (
        <TextButton
          icon="user-plus"
          label="Add the people first"
          onPress={() => router.navigate(settlementHref(address.settlementId, 'people-sheet'))}
        />
      ) : readOnly || payments.length > 1 ? (
        <Text>
          {payments
            .map((one) => `${nameOf(people, one.personId)} ${format(one.amountMinor ?? 0)}`)
            .join(' · ') || 'Nobody'}
        </Text>
      ) : (
        <PersonChoice
          label="Paid by"
          people={people}
          selectedId={payments[0]?.personId}
          onSelect={(id) => change(setSolePayer(id))}
        />
      )}
    </Section>
  );
}

export function ReceiptHeader({ scope, brush }: Scoped & { brush: Brush }) {
  const { ledger, receipt, breakdown, change } = scope;
  const hasRest =
    ledger.people.length > 0 && breakdown.problems.some(({ kind }) => kind === 'unassigned');
  return (
    <Column gap="xs" style={{ paddingHorizontal: space.lg, paddingTop: space.sm }}>
      <Column gap="sm">
        <ReceiptNotices scope={scope} />
        <ReceiptFields scope={scope} />
      </Column>
      <Payers scope={scope} />
      <Section
        label={receipt.lines.length > 0 ? countOf(receipt.lines.length, 'line') : 'Lines'}
        accessory={
          <Column style={{ minHeight: 44 }}>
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
