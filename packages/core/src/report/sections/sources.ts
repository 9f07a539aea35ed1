import { tipTotal } from '../../edits/payments';
import { turnsToUpright } from '../../model/corners';
import { listOf } from '../../model/text';
import { banner, gap, heightOf, sectionStart, withNext, type Block } from '../layout/blocks';
import { joined, muted, pageOf, phrase, strong, type Content } from '../layout/markup';
import { pictureBlocks, type Picture } from '../layout/picture';
import { table } from '../layout/table';
import type { NumberedReceipt, Report } from '../report';
import { receiptHeading, receiptTitle } from './wording';

export interface SourcePage extends Picture {
  /** From 1. */
  page: number;
}

/** What there is to show for a receipt. */
export interface Evidence extends NumberedReceipt {
  state: keyof typeof REMARKS;
  pages: readonly SourcePage[];
}

const FAULTS = {
  missing: 'Source missing: its file was not found on the phone.',
  changed: 'Source not shown: its file no longer matches its SHA-256.',
  unreadable: 'Source incomplete: its file could not be drawn.',
};

const REMARKS = {
  shown: '',
  none: muted('Entered by hand, with no source.'),
  notIncluded: 'Source not included: this receipt came from a pack without its file.',
  withheld: 'Source withheld by the organizer.',
  ...FAULTS,
};

/** What the organizer did not choose to leave out, and should hear of before sending. */
export const sourceFaults = (all: readonly Evidence[]): string[] =>
  Object.entries(FAULTS).flatMap(([fault, remark]) => {
    const numbers = all.filter(({ state }) => state === fault).map(({ number }) => number);
    return numbers.length > 0 ? `${listOf(numbers)}. ${remark}` : [];
  });

const anchorOf = ({ number }: Evidence) => `source-${number}`;

/** "3, 21–500": the source's pages that are not shown. */
function pagesLeftOut({ receipt, pages }: Evidence): string {
  const fences = [0, ...pages.map(({ page }) => page), (receipt.sourcePages ?? 1) + 1];
  const ranges = fences.slice(1).flatMap((fence, at) => {
    const [first, last] = [fences[at]! + 1, fence - 1];
    return first > last ? [] : first === last ? `${first}` : `${first}–${last}`;
  });
  return ranges.join(', ');
}

function omission(evidence: Evidence): Content {
  const leftOut = pagesLeftOut(evidence);
  return leftOut && strong(`Source pages left out: ${leftOut}. Ask the organizer for the file.`);
}

function whereabouts(evidence: Evidence): Content {
  const { receipt, state, pages } = evidence;
  const place = phrase`Page ${pageOf(anchorOf(evidence))}. ${omission(evidence)}`;
  return joined(
    [strong(REMARKS[state]), pages.length > 0 ? place : '', muted(receipt.sourceSha256 ?? '')],
    ' ',
  );
}

function appendix(report: Report, evidence: Evidence, pageHeight: number): Block[] {
  const { paper, money } = report;
  const { sourceSha256, sourcePages = 1, printedTotalMinor } = evidence.receipt;
  const title = banner(
    paper,
    'heading',
    receiptHeading(report, evidence),
    money(printedTotalMinor ?? 0),
  );

  const tip = tipTotal(evidence.receipt, report.ledger.people);
  const tipNote = tip > 0 ? `The total includes a tip of ${money(tip)}` : '';

  const blocks = evidence.pages.flatMap((picture) => {
    const place = sourcePages > 1 ? `Source page ${picture.page} of ${sourcePages}` : '';
    const caption = [
      { ...withNext(title), startsPage: true },
      withNext(
        banner(
          paper,
          'note',
          joined([`SHA-256 ${sourceSha256}`, place, omission(evidence), tipNote], ' · '),
        ),
      ),
      gap(10),
    ];
    const area = { width: paper.width, height: pageHeight - heightOf(caption) };
    const read = evidence.receipt.lines.find(({ page }) => page === picture.page)?.corners;
    return pictureBlocks(picture, area, read && turnsToUpright(read, picture)).flatMap(
      (columns) => [...caption, columns],
    );
  });
  return blocks.map((block, at) => (at === 0 ? { ...block, anchor: anchorOf(evidence) } : block));
}

const GUIDE =
  'A SHA-256 is the fingerprint of the original file, taken when it was added. The pictures are copies of it, without location data. A long receipt is cut into columns that overlap a little: read them from the left.';

/** A list that accounts for every receipt's source, and then the sources, each on its own pages. */
export function sourceAppendices(
  report: Report,
  all: readonly Evidence[],
  pageHeight: number,
): Block[] {
  const name = 'Source appendices';
  return [
    ...sectionStart(report.paper, name, GUIDE),
    gap(12),
    ...table(report.paper, {
      continued: name,
      columns: [
        { title: 'Receipt', grow: 1 },
        { title: 'Source, and its SHA-256', grow: 3.2 },
      ],
      rows: all.map((evidence) => ({
        style: 'entry',
        cells: [
          phrase`${strong(evidence.number)} ${receiptTitle(report, evidence.receipt)}`,
          whereabouts(evidence),
        ],
      })),
    }),
    ...all.flatMap((evidence) => appendix(report, evidence, pageHeight)),
  ];
}
