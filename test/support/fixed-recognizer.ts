import type { RecognizedLine, Recognizer } from '@tallyslip/core/reading';

const CAFE = ['Corner Cafe', '2027-01-02', 'Soup 6.00', 'Salad 4.00', 'Tax 1.01', 'Total 11.01'];

/** Reads the same rows from any source, one under another. A second look finds the same text. */
export function fixedRecognizer(rows: readonly string[] = CAFE): Recognizer {
  const pitch = 1 / Math.max(rows.length, 30);
  const lines = rows.map((text, index): RecognizedLine => {
    const [top, bottom] = [index * pitch, (index + 0.8) * pitch];
    const corners = [
      { x: 0.1, y: top },
      { x: 0.9, y: top },
      { x: 0.9, y: bottom },
      { x: 0.1, y: bottom },
    ] as const;
    return { text, confidence: 0.98, page: 1, corners };
  });

  return {
    async recognize(_path, { regions, onProgress, signal } = {}) {
      if (signal?.aborted) throw new Error('Cancelled');
      onProgress?.(1);
      const found =
        regions?.map((region) => {
          const middle = (region.corners[0].y + region.corners[2].y) / 2;
          return { ...region, text: rows[Math.floor(middle / pitch)] ?? '', confidence: 0.98 };
        }) ?? lines;
      return { text: found.map(({ text }) => text).join('\n'), lines: found };
    },
  };
}
