import { UserError } from '@tallyslip/core';
import type { Evidence, Report, SourcePage } from '@tallyslip/core/report';
import { storedSource } from '@/storage/source-files';
import type { Job } from './job';

const MOST_PAGES = 20;
/** About 170 dots to the inch on a full page. */
const PAGE_BOX = { maxWidth: 1600, maxHeight: 1600 };
/** A long receipt would come out too narrow in that box, so it is drawn by its width instead. */
const ROLL_BOX = { maxWidth: 720, maxHeight: 12_000 };
/** So that thirty photos stay under the 10 MB that mail takes. */
const MOST_BYTES = 300_000;
const QUALITIES = [0.6, 0.4, 0.25] as const;

async function drawPage({ services, temporary }: Job, sourceUri: string, page: number) {
  async function draw(box: typeof PAGE_BOX, quality: number): Promise<SourcePage> {
    const image = await services.pages.render(sourceUri, { page, quality, ...box });
    return { ...image, page, bytes: (await services.files.size(temporary(image.uri))) ?? 0 };
  }

  const [best, ...lesser] = QUALITIES;
  let picture = await draw(PAGE_BOX, best);
  const isRoll = picture.width < ROLL_BOX.maxWidth && picture.height >= PAGE_BOX.maxHeight - 1;
  if (isRoll) picture = await draw(ROLL_BOX, best);
  for (const quality of lesser) {
    if (picture.bytes > MOST_BYTES) picture = await draw(isRoll ? ROLL_BOX : PAGE_BOX, quality);
  }
  return picture;
}

/** Checks each source against its hash and draws its pages, one image at a time. */
export async function gatherEvidence(
  job: Job,
  { receipts }: Report,
  withheldIds: readonly string[],
): Promise<Evidence[]> {
  async function examine({ receipt, number }: Report['receipts'][number], fraction: number) {
    const { id, sourcePath, sourceKind, sourcePages = 1 } = receipt;
    const pages: SourcePage[] = [];
    const found = (state: Evidence['state']): Evidence => ({ receipt, number, state, pages });
    if (!sourcePath) return found(sourceKind === 'manual' ? 'none' : 'notIncluded');
    if (withheldIds.includes(id)) return found('withheld');

    const source = await storedSource(job.services, receipt);
    if (typeof source === 'string') return found(source);
    const uri = job.services.files.documentUri(sourcePath);
    for (let page = 1; page <= Math.min(sourcePages, MOST_PAGES); page++) {
      job.step(`Adding the source of ${number}…`, fraction);
      try {
        pages.push(await drawPage(job, uri, page));
      } catch (cause) {
        if (cause instanceof UserError) return found('unreadable');
        // It may be a full disk, so the export fails. The number says which source to untick.
        throw new Error(`The source of ${number} could not be drawn. ${cause}`, { cause });
      }
    }
    return found('shown');
  }

  const evidence: Evidence[] = [];
  for (const numbered of receipts) {
    evidence.push(await examine(numbered, evidence.length / receipts.length));
  }
  return evidence;
}
