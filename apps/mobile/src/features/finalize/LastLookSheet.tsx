import {
  duplicatesIn,
  finalize,
  joinableReceipts,
  numberedName,
  peopleWithoutShare,
} from '@tallyslip/core';
import { router } from 'expo-router';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/rows';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { receiptHref, settlementHref } from '@/routes';
import { useAction, useLedger, useSession } from '@/state/hooks';
import { changeLedger } from '@/state/ledger-actions';

/** What does not block finalizing, but is most often a mistake. */
export function LastLookSheet() {
  const session = useSession();
  const ledger = useLedger();
  const { run, busy } = useAction();
  const settlementId = ledger.settlement.id;
  const withoutShare = peopleWithoutShare(ledger);
  const duplicates = [...duplicatesIn(ledger.receipts)];
  const finalizeAnyway = () =>
    run('Could not finalize', async () => {
      await changeLedger(session, settlementId, finalize);
      router.dismissTo(settlementHref(settlementId, undefined, { tab: 'balances' }));
    });

  return (
    <Sheet
      title={withoutShare.length > 0 ? 'Has anyone been forgotten?' : 'Was a receipt added twice?'}
      footer={<Button fill label="Finalize anyway" busy={busy} onPress={finalizeAnyway} />}
    >
      {withoutShare.length > 0 && (
        <Section label="No share at all">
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
      )}
      {duplicates.length > 0 && (
        <Section label="Perhaps added twice">
          {duplicates.map(([copy, original]) => (
            <ListRow
              key={copy.id}
              leading={<Icon name="copy" color="warning" />}
              label={numberedName(copy, ledger.receipts.indexOf(copy))}
              detail={`Looks the same as ${numberedName(original, ledger.receipts.indexOf(original))}`}
              onPress={() => router.replace(receiptHref({ settlementId, receiptId: copy.id }))}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
