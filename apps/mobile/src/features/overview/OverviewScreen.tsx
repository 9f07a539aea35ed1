import { countOf } from '@tallyslip/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { BalancesTab } from '@/features/balances/BalancesTab';
import { PeopleTab } from '@/features/people/PeopleTab';
import { settlementHref } from '@/routes';
import { useLedgerWhileFocused } from '@/state/hooks';
import { space } from '@/theme';
import { OverviewButtons } from './OverviewButtons';
import { ReceiptsTab } from './ReceiptsTab';

const TAB_NAMES = { receipts: 'Receipts', people: 'People', balances: 'Balances' };
type Tab = keyof typeof TAB_NAMES;

export function OverviewScreen() {
  const ledger = useLedgerWhileFocused();
  const { id, title, currencyCode, status } = ledger.settlement;
  const [firstTab] = useState<Tab>(
    ledger.people.length + ledger.receipts.length > 0 ? 'receipts' : 'people',
  );
  const { tab = firstTab } = useLocalSearchParams<{ tab?: Tab }>();
  const people = countOf(ledger.people.length, 'person', 'people');

  return (
    <Screen
      title={title}
      subtitle={`${status === 'draft' ? 'Draft' : 'Finalized'} · ${currencyCode} · ${people}`}
      actions={
        status === 'draft' && (
          <>
            <IconButton
              icon="edit-2"
              label="Edit settlement"
              onPress={() => router.navigate(settlementHref(id, 'edit'))}
            />
            <IconButton
              icon="share"
              label="Export"
              onPress={() => router.navigate(settlementHref(id, 'export'))}
            />
          </>
        )
      }
      footer={<OverviewButtons ledger={ledger} />}
    >
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <Segmented
          tabs
          label="Settlement"
          options={TAB_NAMES}
          value={tab}
          onChange={(tab) => router.setParams({ tab })}
        />
      </View>
      {tab === 'receipts' && <ReceiptsTab ledger={ledger} />}
      {tab === 'people' && <PeopleTab ledger={ledger} />}
      {tab === 'balances' && <BalancesTab ledger={ledger} />}
    </Screen>
  );
}
