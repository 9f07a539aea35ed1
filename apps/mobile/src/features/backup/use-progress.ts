import { useEffect, useState } from 'react';
import type { Watch } from './pace';

export interface Progress {
  label: string;
  fraction: number;
  cancel(): void;
}

/** Follows a backup or restore. Leaving the screen cancels it, since every edit would wait for it. */
export function useProgress() {
  const [progress, setProgress] = useState<Progress>();
  const cancelOnLeaving = progress?.cancel;
  useEffect(() => cancelOnLeaving, [cancelOnLeaving]);

  async function follow<T>(label: string, work: (watch: Watch) => Promise<T>): Promise<T> {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    const onProgress = (fraction: number) => setProgress({ label, fraction, cancel });
    onProgress(0);
    return work({ onProgress, signal: controller.signal }).finally(() => setProgress(undefined));
  }
  return { progress, follow };
}
