/** How a screen follows long work, and stops it. */
export interface Watch<Step> {
  onProgress?(step: Step): void;
  /** Once it is aborted, the work stops at its next step and leaves nothing behind. */
  signal?: { readonly aborted: boolean };
}

export interface Progress {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Thrown to unwind the work, so that each step clears up after itself. */
export class Cancelled extends Error {}

export const orCancelled = <T>(work: Promise<T>): Promise<T | 'cancelled'> =>
  work.catch((error: unknown) => {
    if (error instanceof Cancelled) return 'cancelled';
    throw error;
  });
