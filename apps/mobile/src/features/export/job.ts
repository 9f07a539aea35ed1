import type { FileStore, PageRenderer, Services } from '@/platform/services';

export type ExportServices = Pick<
  Services,
  'print' | 'sharer' | 'dialogs' | 'locale' | 'sha256' | 'newId' | 'now'
> & { files: FileStore; pages: Pick<PageRenderer, 'render'> };

export interface ExportProgress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export interface ExportControls {
  onProgress?: (progress: ExportProgress) => void;
  /** Once it is aborted, the export stops at its next step and leaves nothing behind. */
  signal?: { readonly aborted: boolean };
}

/** One export under way. */
export interface Job {
  services: ExportServices;
  /** Reports the next step, or throws `Cancelled`. */
  step(label: string, fraction: number): void;
  /** Notes a file to delete when the job ends, however it ends. Gives its URI back. */
  temporary(uri: string): string;
}

export class Cancelled extends Error {}

export async function runJob<T>(
  services: ExportServices,
  { onProgress, signal }: ExportControls,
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
