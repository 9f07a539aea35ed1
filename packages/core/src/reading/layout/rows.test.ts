import { describe, expect, it } from 'vitest';
import { contextIn, printed, recognitionOf } from '../../../../../test/support/printed';
import { parseReceipt } from '../parse-receipt';

const BILL = `
  The Blue Kettle Tea Rooms and Bakery
  Thursday lunch, at the window table
  Leek soup | 6.00
  Bun | 1.20
  Walnut and pear salad | 4.50
  Tea | 2.00
  Lemon drizzle cake | 3.30
  Total | 17.00
  We hope to see you again very soon`;

const ITEMS = [
  'Leek soup 600',
  'Bun 120',
  'Walnut and pear salad 450',
  'Tea 200',
  'Lemon drizzle cake 330',
];

const parse = (lines) => parseReceipt(recognitionOf(lines), contextIn());
const itemsIn = (lines) =>
  parse(lines).lines.map((line) => `${line.description} ${line.amountMinor}`);

/** On a page twice as high as wide. */
const turned =
  (degrees) =>
  ({ x, y }) => {
    const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180));
    const [across, down] = [x - 0.5, y - 0.5];
    return { x: 0.5 + across * cos - down * sin, y: 0.5 + (across * sin + down * cos) / 2 };
  };

describe('rows', () => {
  it.each([
    ['flat', (point) => point],
    ['tilted', turned(12)],
    ['sideways', turned(-90)],
    ['upside down', turned(177)],
    ['in perspective', ({ x, y }) => ({ x, y: 0.33 + (y - 0.33) * (1.8 - 1.6 * x) })],
    ['curled', ({ x, y }) => ({ x, y: y + 0.25 * (x - 0.45) ** 2 })],
    ['folded between names and prices', ({ x, y }) => ({ x, y: y - (x > 0.72 ? 0.018 : 0) })],
  ])('keeps each price with its name on a receipt that is %s', (_shape, warp) => {
    expect(itemsIn(printed(BILL, warp))).toEqual(ITEMS);
  });

  it('keeps a column’s heading out of the first name, where the column sags', () => {
    const name = 'Leek soup with rye bread and butter';
    const sagging = ({ x, y }) => ({ x, y: y + (x > 0.7 ? 0.0185 : 0) });
    expect(itemsIn(printed(BILL.replace('Leek soup', `| Price\n  ${name}`), sagging))[0]).toBe(
      `${name} 600`,
    );
  });

  it('takes boxes in any order, as Vision gives a column at a time', () => {
    const byColumn = printed(BILL).sort((a, b) => b.corners[0].x - a.corners[0].x);
    expect(itemsIn(byColumn)).toEqual(ITEMS);
  });

  it('takes lines that have no corners as rows', () => {
    const lines = BILL.split('\n').map((row) => ({ text: row.replace('| ', ''), confidence: 1 }));
    expect(itemsIn(lines)).toEqual(ITEMS);
    expect(parse(lines).lines[0]).not.toHaveProperty('corners');
  });

  it('reads page after page', () => {
    const { lines, totalMinor } = parse([
      ...printed('Parking | 12.00\nTotal | 102.00', undefined, 2),
      ...printed('Room | 90.00\nPage 1 of 2'),
    ]);
    expect(lines).toMatchObject([
      { description: 'Room', page: 1 },
      { description: 'Parking', page: 2 },
    ]);
    expect(totalMinor).toBe(10200);
  });

  it('points from a line’s name to its price, however the photo is turned', () => {
    const boxes = printed(BILL, turned(-80));
    const [name, price] = ['Bun', '1.20'].map(
      (text) => boxes.find((box) => box.text === text).corners,
    );
    const near = ({ x, y }) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
    expect(parse(boxes).lines[1].corners).toEqual([name[0], price[1], price[2], name[3]].map(near));
  });
});
