import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The path of a file that lasts as long as the test. */
export function fileOf(content: Uint8Array | string, name = 'source') {
  const folder = mkdtempSync(join(tmpdir(), 'tallyslip-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

const LOCK = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4
  /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >>`;

/** A PDF whose pages, of 400 by 200 points, say "Page 1" and so on. */
export function pdfOf(pageCount: number, { locked = false } = {}) {
  const pages = Array.from({ length: pageCount }, (_, index) => index + 1);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /MediaBox [0 0 400 200]
      /Kids [${pages.map((page) => `${2 * page + 1} 0 R`).join(' ')}]
      /Resources << /Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`,
    ...pages.flatMap((page) => {
      const text = `BT /F 18 Tf 50 100 Td (Page ${page}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${2 * page + 2} 0 R >>`,
        `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
      ];
    }),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return `%PDF-1.4\n${body}trailer\n<< /Root 1 0 R ${locked ? LOCK : ''} >>\n%%EOF\n`;
}
