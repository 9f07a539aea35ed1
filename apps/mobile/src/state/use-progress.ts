import { useEffect, useRef, useState } from 'react';
import type { Progress, Watch } from './long-work';

/** Follows an export, a backup or a restore. Leaving the screen cancels it. */
export function useProgress() {
  const [progress, setProgress] = useState<Progress & { isCancelled?: boolean }>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function follow<T>(work: (watch: Required<Watch<Progress>>) => Promise<T>): Promise<T> {
    running.current = new AbortController();
    try {
      return await work({ signal: running.current.signal, onProgress: setProgress });
    } finally {
      setProgress(undefined);
    }
  }

  function cancel() {
    running.current?.abort();
    setProgress((last) => last && { ...last, isCancelled: true });
  }
  return { progress, follow, cancel };
}
