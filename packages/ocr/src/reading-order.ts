import { sumOf } from '@tallyslip/core';
import type { ReadBox } from './read-boxes';

/** Rough rows, top to bottom and left to right as the text reads. The parser builds its own. */
export function inRows(texts: readonly ReadBox[]): ReadBox[][] {
  const pull = (part: (angle: number) => number) =>
    sumOf(texts, ({ box }) => box.width * part(box.angle));
  const angle = Math.atan2(pull(Math.sin), pull(Math.cos));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const across = ({ box }: ReadBox) => box.x * cos + box.y * sin;
  const down = ({ box }: ReadBox) => box.y * cos - box.x * sin;

  const rows: [ReadBox, ...ReadBox[]][] = [];
  for (const text of [...texts].sort((a, b) => down(a) - down(b))) {
    const row = rows[rows.length - 1];
    if (row && down(text) - down(row[0]) < text.box.height / 2) row.push(text);
    else rows.push([text]);
  }
  return rows.map((row) => row.sort((a, b) => across(a) - across(b)));
}
