import { Cancelled, orCancelled, type Watch } from '@/state/long-work';

export interface Pace {
  /** Adds to the bytes that the work has to get through. */
  expect(bytes: number): void;
  /** Counts bytes as done, lets the screen draw now and then, and ends the work if it was cancelled. */
  advance(bytes: number): Promise<void>;
}

const BUSY_MS = 50;

/** Runs work that counts its bytes. Its progress goes from 0 to 1. */
export function paced<T>(
  { onProgress, signal }: Watch<number>,
  work: (pace: Pace) => Promise<T>,
): Promise<T | 'cancelled'> {
  let [total, done, busySince] = [0, 0, 0];
  const pace: Pace = {
    expect: (bytes) => void (total += bytes),
    async advance(bytes) {
      done += bytes;
      if (Date.now() - busySince >= BUSY_MS) {
        onProgress?.(total && Math.min(1, done / total));
        // Awaiting a file is not enough: the phone's file calls return without yielding.
        await new Promise<void>((resolve) => setTimeout(resolve));
        busySince = Date.now();
      }
      if (signal?.aborted) throw new Cancelled();
    },
  };
  return orCancelled(work(pace));
}
