import { dayOf, formatDay } from '@tallyslip/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { orShowFailure } from '@/state/failures';
import { useServices } from '@/state/hooks';
import { lastBackupAt } from './back-up';

/** When the data was last backed up, in words. Empty until it is known. */
export function useLastBackup() {
  const services = useServices();
  const [lastBackup, setLastBackup] = useState('');
  const refresh = useCallback(() => {
    void orShowFailure(services, 'Could not look up the last backup', async () => {
      const time = await lastBackupAt(services);
      setLastBackup(
        time ? `Last backed up ${formatDay(dayOf(time), services.locale)}` : 'Not backed up yet',
      );
    });
  }, [services]);
  useFocusEffect(refresh);
  return { lastBackup, refresh };
}
