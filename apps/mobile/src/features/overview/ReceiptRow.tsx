import {
  countOf,
  duplicatesIn,
  formatAmount,
  formatDay,
  formatMoney,
  isReturnSlip,
  listOf,
  nameOf,
  receiptName,
  receiptNumber,
  repaymentOf,
  transferRoute,
  workingCurrency,
  type Ledger,
  type Receipt,
} from '@tallyslip/core';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Badge } from '@/components/Notice';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { receiptHref, settlementHref } from '@/routes';
import { useServices } from '@/state/hooks';
import { radius, ruleBelow, space, themedStyles } from '@/theme';

function whoPaid({ people }: Ledger, receipt: Receipt): string {
  const repayment = repaymentOf(receipt);
  if (repayment) return transferRoute(people, repayment);
  const names = receipt.payments.map(({ personId }) => nameOf(people, personId));
  if (names.length === 0)
    return receipt.printedTotalMinor === 0 ? 'Nothing to pay' : 'No payer yet';
  return `${names.length > 2 ? countOf(names.length, 'person', 'people') : listOf(names)} ${isReturnSlip(receipt) ? 'got it back' : 'paid'}`;
}

export function ReceiptRow({ ledger, receipt }: { ledger: Ledger; receipt: Receipt }) {
  const styles = useStyles();
  const { locale } = useServices();
  const { id: receiptId, date, printedTotalMinor: total, repayment, reviewState } = receipt;
  const settlementId = ledger.settlement.id;
  const currency = workingCurrency(receipt, ledger);
  const format = currency === ledger.settlement ? formatAmount : formatMoney;
  const original =
    ledger.settlement.status === 'draft' && duplicatesIn(ledger.receipts).get(receipt);
  const href = repayment
    ? settlementHref(settlementId, 'repayment-sheet', { repaymentId: receiptId })
    : receiptHref({ settlementId, receiptId });

  return (
    <Tappable onPress={() => router.navigate(href)} style={styles.row}>
      <View style={styles.number}>
        <Text variant="caption" color="muted">
          {receiptNumber(ledger.receipts.indexOf(receipt))}
        </Text>
      </View>
      <Column fill gap="xs">
        <Row wrap style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.words}>
            {receiptName(receipt)}
          </Text>
          <Text variant="strong">
            {total === null ? 'No total' : format(total, currency, locale)}
          </Text>
        </Row>
        <Row wrap style={styles.line}>
          <Text variant="detail" color="muted" numberOfLines={2} style={styles.words}>
            {date ? formatDay(date, locale) : 'No date'} · {whoPaid(ledger, receipt)}
          </Text>
          {repayment ? (
            <Badge icon="repeat" label="Paid back" />
          ) : reviewState === 'reviewed' ? (
            <Badge tone="good" icon="check" label="Reviewed" />
          ) : (
            <Badge tone="warning" label="Unreviewed" />
          )}
        </Row>
        {original && (
          <Text variant="caption" color="warning">
            Looks the same as {receiptNumber(ledger.receipts.indexOf(original))}
          </Text>
        )}
      </Column>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    ...ruleBelow(colors.hairline),
  },
  number: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  line: { rowGap: 2, justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexBasis: 120 },
}));
