import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { orShowFailure } from '@/state/failures';
import { useSession } from '@/state/hooks';
import type { SettlementSummary } from '@/storage/repository';

/** The latest settlements, read again whenever the screen comes back into view. */
export function useSummaries(limit: number) {
  const { services, repository } = useSession();
  const [summaries, setSummaries] = useState<SettlementSummary[]>();
  const refresh = useCallback(() => {
    void orShowFailure(services, 'Could not list the settlements', async () =>
      setSummaries(await repository.listSettlements(limit)),
    );
  }, [services, repository, limit]);
  useFocusEffect(refresh);
  return { summaries, refresh };
}
