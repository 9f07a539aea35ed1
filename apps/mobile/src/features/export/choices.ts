import type { PdfSections } from '@tallyslip/core/report';

export interface ExportChoices {
  formats: Record<'pdf' | 'csv' | 'json', boolean>;
  sections: PdfSections;
  /** The receipts whose sources stay out of the PDF, which then says so. */
  withheldIds: readonly string[];
}

export const EVERYTHING: ExportChoices = {
  formats: { pdf: true, csv: true, json: true },
  sections: { statements: true, allocations: true, notes: true, sources: true },
  withheldIds: [],
};
