import type { PageRenderer, Services } from '@/platform/services';
import { Cancelled, type Progress, type Watch } from '@/state/long-work';

export type ExportServices = Pick<
  Services,
  'files' | 'print' | 'sharer' | 'dialogs' | 'locale' | 'sha256' | 'newId' | 'now'
> & { pages: Pick<PageRenderer, 'render'> };

/** One export under way. */
export interface Job {
  services: ExportServices;
  /** Reports the next step, or throws `Cancelled`. */
  step(label: string, fraction: number): void;
  /** Notes a file to delete when the job ends, however it ends. Gives its URI back. */
  temporary(uri: string): string;
}

export async function runJob<T>(
  services: ExportServices,
  { onProgress, signal }: Watch<Progress>,
  work: (job: Job) => Promise<T>,
): Promise<T> {
  const leftovers: string[] = [];
  try {
    return await work({
      services,
      step(label, fraction) {
        if (signal?.aborted) throw new Cancelled();
        onProgress?.({ label, fraction });
      },
      temporary(uri) {
        leftovers.push(uri);
        return uri;
      },
    });
  } finally {
    await Promise.all(leftovers.map((uri) => services.files.remove(uri)));
  }
}
