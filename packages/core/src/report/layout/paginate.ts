import { heightOf, withNext, type Block } from './blocks';

const TALLEST_KEPT_TOGETHER = 440;

/** Keeps blocks on one page, unless they are so tall that moving them would leave a large hole. */
export const together = (blocks: Block[]): Block[] =>
  heightOf(blocks) > TALLEST_KEPT_TOGETHER
    ? blocks
    : [...blocks.slice(0, -1).map(withNext), ...blocks.slice(-1)];

/** The stretches that must not be cut. One that could not fit any page comes apart again. */
function runsOf(blocks: readonly Block[], pageHeight: number): Block[][] {
  const runs: Block[][] = [];
  blocks.forEach((block, at) => {
    if (blocks[at - 1]?.keepWithNext && !block.startsPage) runs[runs.length - 1]!.push(block);
    else runs.push([block]);
  });
  const fits = (run: Block[]) => heightOf(run[0]!.headings ?? []) + heightOf(run) <= pageHeight;
  return runs.flatMap((run) => (fits(run) ? [run] : run.map((block) => [block])));
}

/** Cuts blocks into pages, repeating a table's headings on each page that it runs to. */
export function paginate(blocks: readonly Block[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let room = 0;
  for (const run of runsOf(blocks, pageHeight)) {
    const { startsPage, headings = [] } = run[0]!;
    if (startsPage || heightOf(run) > room) {
      const page = [...headings, ...run.slice(run.findIndex(({ isGap }) => !isGap))];
      pages.push(page);
      room = pageHeight - heightOf(page);
    } else {
      pages[pages.length - 1]!.push(...run);
      room -= heightOf(run);
    }
  }
  return pages;
}
