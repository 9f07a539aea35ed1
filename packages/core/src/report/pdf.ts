import { bodyHeight, printedParts, type PdfPart } from './layout/document';
import { versionLine, type Report } from './report';
import { allocationTables } from './sections/allocations';
import { calculationNotes } from './sections/notes';
import { receiptLists } from './sections/receipts';
import { sourceAppendices, type Evidence } from './sections/sources';
import { ownStatement, statements } from './sections/statements';
import { summary } from './sections/summary';

export type PdfSections = Record<'statements' | 'allocations' | 'notes' | 'sources', boolean>;

/** The PDF as HTML to print: one part, or several where a phone could not print it whole. */
export function layOutPdf(
  report: Report,
  sections: PdfSections,
  evidence: readonly Evidence[],
): PdfPart[] {
  const { paper, ledger, reader } = report;
  const stationery = { paper, title: ledger.settlement.title, version: versionLine(report) };
  const pageHeight = bodyHeight(stationery);
  const opening = reader
    ? ownStatement(report, reader)
    : [
        ...summary(report, pageHeight, sections.statements),
        ...receiptLists(report),
        ...(sections.statements ? statements(report) : []),
      ];
  return printedParts(stationery, [
    ...opening,
    ...(sections.allocations ? allocationTables(report) : []),
    ...(sections.notes ? calculationNotes(report) : []),
    ...(sections.sources ? sourceAppendices(report, evidence, pageHeight) : []),
  ]);
}
