import { countOf, numberedName, settle, uncountedReceipts, type Ledger } from '@tallyslip/core';
import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ListRow } from '@/components/rows';
import { ScreenScroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ReceiptRow } from '@/features/overview/ReceiptRow';
import { nextStepFor } from '@/features/receipt-editor/next-step';
import { receiptHref, settlementHref } from '@/routes';
import { useServices } from '@/state/hooks';
import { BalanceTable } from './BalanceTable';
import { TransferPlan } from './TransferPlan';

export function BalancesTab({ ledger }: { ledger: Ledger }) {
  const { locale } = useServices();
  const { id: settlementId, status } = ledger.settlement;
  const { balances, transfers } = settle(ledger);
  const uncounted = uncountedReceipts(ledger);
  const repayments = ledger.receipts.filter(({ repayment }) => repayment);

  return (
    <ScreenScroll>
      {uncounted.length === ledger.receipts.length ? (
        <EmptyState
          icon="bar-chart-2"
          title="No balances yet"
          message="A receipt counts here once it adds up, every line has someone, and you have said who paid."
        />
      ) : (
        <>
          {uncounted.length > 0 && (
            <Notice
              tone="warning"
              message={`${countOf(uncounted.length, 'receipt is', 'receipts are')} not in these figures yet.`}
            />
          )}
          <BalanceTable ledger={ledger} balances={balances} />
          <TransferPlan ledger={ledger} transfers={transfers} />
        </>
      )}
      {uncounted.length > 0 && (
        <Section label="Not counted yet">
          {uncounted.map((receipt) => (
            <ListRow
              key={receipt.id}
              label={numberedName(receipt, ledger.receipts.indexOf(receipt))}
              detail={nextStepFor(receipt, ledger, locale)}
              onPress={() => router.navigate(receiptHref({ settlementId, receiptId: receipt.id }))}
            />
          ))}
        </Section>
      )}
      {repayments.length > 0 && (
        <Section label="Already paid back">
          {repayments.map((receipt) => (
            <ReceiptRow key={receipt.id} ledger={ledger} receipt={receipt} />
          ))}
        </Section>
      )}
      {status === 'draft' && ledger.people.length > 1 && (
        <Button
          variant="secondary"
          icon="repeat"
          label="Record a repayment"
          onPress={() => router.navigate(settlementHref(settlementId, 'repayment-sheet'))}
        />
      )}
    </ScreenScroll>
  );
}
