import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Waiting } from '@/components/Progress';
import { AppStack } from '@/features/shell/AppStack';
import { orShowFailure } from '@/state/failures';
import { useScreenState, useSession } from '@/state/hooks';
import { openSettlement } from '@/state/ledger-actions';

/** Loads the settlement, and shows its routes only once it is in the store. */
export function SettlementGate() {
  const { settlementId } = useLocalSearchParams<{ settlementId: string }>();
  const session = useSession();
  const isOpen = useScreenState(({ ledger }) => ledger?.settlement.id === settlementId);

  useEffect(() => {
    void orShowFailure(session.services, 'Could not open the settlement', () =>
      openSettlement(session, settlementId),
    ).then((opened) => opened || router.dismissTo('/'));
  }, [session, settlementId]);

  return isOpen ? <AppStack /> : <Waiting label="Opening…" />;
}
