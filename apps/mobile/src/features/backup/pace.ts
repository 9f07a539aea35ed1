/** How a screen follows long work, and stops it. */
export interface Watch {
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: { aborted: boolean };
}

export interface Pace {
  /** Adds to the bytes that the work has to get through. */
  expect(bytes: number): void;
  /** Counts bytes as done, lets the screen draw now and then, and ends the work if it was cancelled. */
  advance(bytes: number): Promise<void>;
}

const BUSY_MS = 50;

class Cancelled extends Error {}

export async function paced<T>(
  { onProgress, signal }: Watch,
  work: (pace: Pace) => Promise<T>,
): Promise<T | 'cancelled'> {
  let [total, done, busySince] = [0, 0, 0];
  try {
    return await work({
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
    });
  } catch (error) {
    if (error instanceof Cancelled) return 'cancelled';
    throw error;
  }
}
