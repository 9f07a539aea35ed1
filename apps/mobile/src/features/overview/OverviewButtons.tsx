import {
  duplicatesIn,
  finalize,
  finalizeBlockers,
  peopleWithoutShare,
  type Ledger,
} from '@tallyslip/core';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout';
import { settlementHref } from '@/routes';
import { useAction, useSession } from '@/state/hooks';
import { changeLedger } from '@/state/ledger-actions';

export function OverviewButtons({ ledger }: { ledger: Ledger }) {
  const session = useSession();
  const { run, busy } = useAction();
  const { id, status } = ledger.settlement;
  const open = (page: Parameters<typeof settlementHref>[1]) => {
    Keyboard.dismiss();
    router.navigate(settlementHref(id, page));
  };

  if (status === 'finalized') {
    return (
      <Row wrap>
        <Button
          fill
          variant="secondary"
          icon="unlock"
          label="Reopen"
          onPress={() => open('reopen-sheet')}
        />
        <Button fill icon="share" label="Export" onPress={() => open('export')} />
      </Row>
    );
  }

  const isReady = finalizeBlockers(ledger).length === 0;
  const finalizeOrExplain = () => {
    if (!isReady || peopleWithoutShare(ledger).length + duplicatesIn(ledger.receipts).size > 0)
      return open('finalize-sheet');
    return run('Could not finalize', async () => {
      await changeLedger(session, id, finalize);
      router.setParams({ tab: 'balances' });
    });
  };
  const addReceipt = () => {
    router.setParams({ tab: 'receipts' });
    open('source-sheet');
  };
  return (
    <Row wrap>
      <Button
        fill
        variant={isReady ? 'secondary' : 'primary'}
        icon="plus"
        label="Add receipt"
        onPress={addReceipt}
      />
      <Button
        fill
        variant={isReady ? 'primary' : 'secondary'}
        icon="lock"
        label="Finalize"
        busy={busy}
        onPress={finalizeOrExplain}
      />
    </Row>
  );
}
