/** A row's unbroken stretch of text pixels, from `start` up to but not including `end`. */
export interface Run {
  y: number;
  start: number;
  end: number;
  /** The sum of its pixels' probabilities. */
  mass: number;
}

/** Runs that touch, from the top down. The network draws one along the middle of each text. */
export type Blob = readonly Run[];

const TEXT_BYTE = Math.round(0.3 * 255);

/** The runs in some rows of a detection map, of which the first is row `top` of the whole. */
export function runsOf(rows: Uint8Array, width: number, top: number): Run[] {
  // A local, because Hermes looks a module's constant up anew at each of these many pixels.
  const least = TEXT_BYTE;
  const runs: Run[] = [];
  for (let row = 0; row < rows.length; row += width) {
    const rowEnd = row + width;
    for (let at = row; at < rowEnd; at++) {
      if (rows[at]! < least) continue;
      const start = at - row;
      let sum = 0;
      while (at < rowEnd && rows[at]! >= least) sum += rows[at++]!;
      runs.push({ y: top + row / width, start, end: at - row, mass: sum / 255 });
    }
  }
  return runs;
}

/** Groups runs, given in reading order, by union-find. */
export function blobsOf(runs: readonly Run[]): Blob[] {
  const parents = runs.map((_, index) => index);
  const rootOf = (index: number) => {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  };

  let first = 0;
  runs.forEach(({ y, start, end }, index) => {
    const isBehind = (run: Run) => run.y < y - 1 || (run.y < y && run.end <= start);
    while (isBehind(runs[first]!)) first++;
    for (let above = first; runs[above]!.y < y && runs[above]!.start < end; above++) {
      parents[rootOf(index)] = rootOf(above);
    }
  });

  const blobs = new Map<number, Run[]>();
  runs.forEach((run, index) => {
    const root = rootOf(index);
    const blob = blobs.get(root);
    if (blob) blob.push(run);
    else blobs.set(root, [run]);
  });
  return [...blobs.values()];
}
