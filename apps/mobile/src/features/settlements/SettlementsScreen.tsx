import { FlashList } from '@shopify/flash-list';
import { countOf } from '@tallyslip/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { LIST_PADDING, Screen, ScreenScroll } from '@/components/Screen';
import { BackupNote } from '@/features/backup/BackupNote';
import { useAction, useSession } from '@/state/hooks';
import { deleteSettlement } from '@/state/ledger-actions';
import type { SettlementSummary } from '@/storage/repository';
import { SettlementCard } from './SettlementCard';
import { useSummaries } from './use-summaries';
import { Welcome } from './Welcome';

const FIRST_PAGE = 20;

export function SettlementsScreen() {
  const session = useSession();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const { summaries, refresh } = useSummaries(limit);
  const { run } = useAction();

  const askToDelete = ({ id, title, receiptCount }: SettlementSummary) =>
    run('Could not delete the settlement', async () => {
      const confirmed = await session.services.dialogs.confirm({
        title: `Delete “${title}”?`,
        message: `This deletes it from this phone, with its ${countOf(receiptCount, 'receipt')}. It cannot be undone.`,
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (confirmed) await deleteSettlement(session, id).finally(refresh);
    });

  return (
    <Screen
      isHome
      title="Tallyslip"
      actions={<IconButton icon="info" label="About" onPress={() => router.navigate('/about')} />}
      footer={
        <Button
          icon="plus"
          label="Create settlement"
          onPress={() => router.navigate('/settlements/new')}
        />
      }
    >
      {summaries?.length === 0 && (
        <ScreenScroll>
          <Welcome />
        </ScreenScroll>
      )}
      {!!summaries?.length && (
        <FlashList
          data={summaries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <SettlementCard summary={item} onDelete={() => askToDelete(item)} />
          )}
          ListHeaderComponent={<BackupNote />}
          onEndReached={() => summaries.length === limit && setLimit(limit * 2)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_PADDING}
        />
      )}
    </Screen>
  );
}
