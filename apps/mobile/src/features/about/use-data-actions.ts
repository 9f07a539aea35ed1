import { router } from 'expo-router';
import { backUp } from '@/features/backup/back-up';
import { describeRestored } from '@/features/backup/describe-restored';
import { restore } from '@/features/backup/restore';
import { useAction, useSession } from '@/state/hooks';
import { deleteAllData } from '@/state/ledger-actions';
import type { Watch } from '@/state/long-work';
import { useProgress } from '@/state/use-progress';

/** Back up, restore and delete, one at a time. `onSettled` is called however one ends. */
export function useDataActions(onSettled: () => void) {
  const session = useSession();
  const { dialogs, picker } = session.services;
  const { progress, follow, cancel } = useProgress();
  const { run } = useAction();
  const action = (failureTitle: string, work: () => Promise<void>) => () =>
    run(failureTitle, () => work().finally(onSettled));
  const followAs = <T>(label: string, work: (watch: Watch<number>) => Promise<T>) =>
    follow(({ signal, onProgress }) => {
      onProgress({ label, fraction: 0 });
      return work({ signal, onProgress: (fraction) => onProgress({ label, fraction }) });
    });

  return {
    progress,
    cancel,
    startBackup: action('Could not back up', async () => {
      const result = await followAs('Backing up…', (watch) => backUp(session, watch));
      if (result === 'cancelled' || result.leftOut.length === 0) return;
      const lines = [...result.leftOut, 'Everything else is in the backup.'];
      void dialogs.alert('Backed up, with something left out', lines.join('\n\n'));
    }),
    startRestore: action('Could not restore', async () => {
      const picked = await picker.pick('backup');
      if (typeof picked === 'string') return;
      const result = await followAs('Restoring…', (watch) => restore(session, picked.uri, watch));
      if (result === 'cancelled') return;
      const { title, message } = describeRestored(result);
      void dialogs.alert(title, message);
    }),
    askToDeleteAll: action('Could not delete the data', async () => {
      const confirmed = await dialogs.confirm({
        title: 'Delete all data?',
        message:
          'This deletes every settlement, receipt and photo that Tallyslip keeps on this phone. It cannot be undone. Backups and packs that you have shared are not affected.',
        confirmLabel: 'Delete all',
        destructive: true,
      });
      if (!confirmed) return;
      await deleteAllData(session);
      router.dismissTo('/');
    }),
  };
}
