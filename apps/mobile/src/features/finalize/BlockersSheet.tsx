import {
  breakdownOf,
  editReceipt,
  finalizeBlockers,
  inSequence,
  markReviewed,
  mayBePrepaid,
  type Blocker,
} from '@tallyslip/core';
import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { nextStepFor } from '@/features/receipt-editor/next-step';
import { useSaveAndClose } from '@/features/settlements/use-save-and-close';
import { receiptHref, settlementHref } from '@/routes';
import { useLedger, useServices } from '@/state/hooks';

/** Says what stands in the way of finalizing, with a link to each thing. */
export function BlockersSheet() {
  const ledger = useLedger();
  const { locale } = useServices();
  const saveAndClose = useSaveAndClose();
  const settlementId = ledger.settlement.id;
  // Adding a latecomer leaves many receipts that lack nothing but the mark.
  const ready = ledger.receipts.filter(
    (one) =>
      one.reviewState === 'unreviewed' &&
      !mayBePrepaid(one) &&
      breakdownOf(one, ledger.people).problems.length === 0,
  );
  const markReady = () =>
    saveAndClose(
      'Could not mark them reviewed',
      inSequence(...ready.map(({ id }) => editReceipt(id, markReviewed))),
    );

  function goTo(blocker: Blocker) {
    if (blocker.kind === 'unreviewed')
      return router.replace(receiptHref({ settlementId, receiptId: blocker.receipt.id }));
    if (blocker.kind === 'receipts')
      return router.replace(settlementHref(settlementId, 'source-sheet'));
    const tab = blocker.kind === 'people' ? 'people' : 'balances';
    router.dismissTo(settlementHref(settlementId, undefined, { tab }));
  }

  return (
    <Sheet
      title="Not ready to finalize"
      footer={
        ready.length > 1 && (
          <Button fill label={`Mark the ${ready.length} ready ones reviewed`} onPress={markReady} />
        )
      }
    >
      <Section label="Still to do">
        {finalizeBlockers(ledger).map((blocker) => (
          <ListRow
            key={blocker.message}
            leading={<Icon name="alert-circle" color="warning" />}
            label={blocker.message}
            detail={
              blocker.kind === 'unreviewed'
                ? nextStepFor(blocker.receipt, ledger, locale)
                : undefined
            }
            onPress={() => goTo(blocker)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
