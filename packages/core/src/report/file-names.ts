import dayjs from 'dayjs';
import sanitize from 'sanitize-filename';
import type { Report } from './report';

// "#" and "%" mean something in a file's URI, and a leading dot would hide the file.
const plainWords = (text: string) =>
  sanitize(text, { replacement: ' ' })
    .replace(/[#%\s]+/g, ' ')
    .replace(/^[. ]+| $/g, '');

/** "Lisbon 2027-01-05 18.00.07.pdf", "Lisbon for Ana 2027-…" or "… part 2 of 3.pdf". */
export function fileName(
  { ledger: { settlement }, reader }: Report,
  extension: string,
  { part, parts } = { part: 1, parts: 1 },
): string {
  const ending = [
    reader ? ` for ${plainWords(reader.name) || 'one person'}` : '',
    dayjs(settlement.finalizedAt).format(' YYYY-MM-DD HH.mm.ss'),
    parts > 1 ? ` part ${part} of ${parts}` : '',
    `.${extension}`,
  ].join('');
  // The library cuts a name to 255 bytes from its end, so the title goes last while it does.
  const title = sanitize(ending + plainWords(settlement.title)).slice(ending.length);
  return (title || 'Settlement') + ending;
}
