import { useEffect, useRef, useState } from 'react';
import { useAction } from '@/state/hooks';
import type { ExportControls, ExportProgress } from './job';

/** Runs one export at a time, with its progress. Leaving the screen cancels it. */
export function useExport() {
  const { run } = useAction();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const start = (work: (controls: ExportControls) => Promise<unknown>) =>
    run('Could not export', async () => {
      running.current = new AbortController();
      try {
        await work({ signal: running.current.signal, onProgress: setProgress });
      } finally {
        setProgress(null);
      }
    });

  function cancel() {
    running.current?.abort();
    setProgress((last) => last && { ...last, label: 'Cancelling…' });
  }
  return { progress, start, cancel };
}
