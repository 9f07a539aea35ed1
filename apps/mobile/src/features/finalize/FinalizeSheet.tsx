import {
  finalize,
  finalizeBlockers,
  joinableReceipts,
  peopleWithoutShare,
  type Blocker,
} from '@tallyslip/core';
import { router } from 'expo-router';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { nextStepFor } from '@/features/receipt-editor/next-step';
import { receiptHref, settlementHref } from '@/routes';
import { useAction, useLedger, useSession } from '@/state/hooks';
import { changeLedger } from '@/state/ledger-actions';

/** Says what stands in the way of finalizing, with a link to each thing. */
export function FinalizeSheet() {
  const session = useSession();
  const ledger = useLedger();
  const { run, busy } = useAction();
  const settlementId = ledger.settlement.id;
  const blockers = finalizeBlockers(ledger);
  const withoutShare = blockers.length === 0 ? peopleWithoutShare(ledger) : [];
  const showTab = (tab: string) =>
    router.dismissTo(settlementHref(settlementId, undefined, { tab }));

  function goTo(blocker: Blocker) {
    if (blocker.kind === 'unreviewed')
      router.replace(receiptHref({ settlementId, receiptId: blocker.receipt.id }));
    else if (blocker.kind === 'receipts')
      router.replace(settlementHref(settlementId, 'source-sheet'));
    else showTab(blocker.kind === 'people' ? 'people' : 'balances');
  }
  const finalizeAnyway = () =>
    run('Could not finalize', () =>
      changeLedger(session, settlementId, finalize).then(() => showTab('balances')),
    );

  return (
    <Sheet
      title={blockers.length > 0 ? 'Not ready to finalize' : 'Has anyone been forgotten?'}
      footer={
        blockers.length === 0 && (
          <Button fill label="Finalize anyway" busy={busy} onPress={finalizeAnyway} />
        )
      }
    >
      <Section label={blockers.length > 0 ? 'Still to do' : 'No share at all'}>
        {blockers.map((blocker) => (
          <ListRow
            key={blocker.message}
            leading={<Icon name="alert-circle" color="warning" />}
            label={blocker.message}
            detail={
              blocker.kind === 'unreviewed'
                ? nextStepFor(blocker.receipt, ledger, session.services.locale)
                : undefined
            }
            onPress={() => goTo(blocker)}
          />
        ))}
        {withoutShare.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} />}
            label={person.name}
            detail="Is on no line, and so owes nothing"
            onPress={
              joinableReceipts(ledger, person.id).length > 0
                ? () =>
                    router.replace(
                      settlementHref(settlementId, 'join-sheet', { personId: person.id }),
                    )
                : undefined
            }
          />
        ))}
      </Section>
    </Sheet>
  );
}
