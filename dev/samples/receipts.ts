import { sumOf, type Currency, type Minor } from '@tallyslip/core';
import type { ReadAdjustment, ReadLine } from '@tallyslip/core/reading';

export type SampleLine = Pick<
  ReadLine,
  'description' | 'quantity' | 'amountMinor' | 'followsIndex'
>;

/** An invented receipt: what its picture shows, and so what reading it should give. */
export interface Sample {
  /** Its name in this folder. */
  file: string;
  merchant: string;
  date: string;
  currency: Currency;
  lines: readonly SampleLine[];
  /** Charges only, so each adds to the total. */
  adjustments: readonly Required<ReadAdjustment>[];
  totalMinor: Minor;
}

const USD = { currencyCode: 'USD', minorExponent: 2 };
const CHF = { currencyCode: 'CHF', minorExponent: 2 };

const line = (description: string, amountMinor: Minor, quantity = 1): SampleLine => ({
  description,
  quantity,
  amountMinor,
});

const totalled = (sample: Omit<Sample, 'totalMinor'>): Sample => ({
  ...sample,
  totalMinor: sumOf([...sample.lines, ...sample.adjustments], ({ amountMinor }) => amountMinor),
});

export const DINNER = totalled({
  file: 'dinner.jpg',
  merchant: 'The Copper Heron',
  date: '2026-08-14',
  currency: USD,
  lines: [
    line('Nachos to Share', 1400),
    line('Mezze Platter', 1850),
    line('Grilled Salmon', 2700),
    line('Mushroom Risotto', 2150),
    line('Ribeye Steak', 3600),
    line('Harbor Lager', 2250, 3),
    line('Fresh Lemonade', 475),
    line('Chocolate Tart', 925),
  ],
  adjustments: [{ kind: 'tax', label: 'Sales Tax', amountMinor: 1266 }],
});

export const GROCERY = totalled({
  file: 'grocery.jpg',
  merchant: 'Alder Creek Market',
  date: '2026-08-15',
  currency: USD,
  lines: [
    line('Sourdough Loaf', 549),
    line('Large Eggs', 858, 2),
    line('Ground Coffee', 1199),
    { ...line('Coupon Coffee', -200), followsIndex: 2 },
    line('Whole Milk', 389),
    line('Sparkling Water', 699),
    { ...line('Bottle Deposit', 60), followsIndex: 5 },
    line('Strawberries', 449),
    line('Aged Cheddar', 725),
    line('Charcoal Bag', 1099),
  ],
  adjustments: [{ kind: 'tax', label: 'Sales Tax', amountMinor: 148 }],
});

export const CAFE = totalled({
  file: 'cafe.jpg',
  merchant: 'Kaffeehaus Seeblick',
  date: '2026-08-17',
  currency: CHF,
  lines: [line('Cappuccino', 560), line('Espresso', 445), line('Buttergipfeli', 320)],
  adjustments: [],
});

export const HOTEL = totalled({
  file: 'hotel.pdf',
  merchant: 'Larkspur Point Lodge',
  date: '2026-08-16',
  currency: USD,
  lines: [
    line('Lakeview Suite', 57800, 2),
    line('Garden Room', 33000, 2),
    line('Breakfast Buffet', 7400, 4),
    line('Canoe Rental', 4500),
    line('Overnight Parking', 3600, 2),
  ],
  adjustments: [{ kind: 'tax', label: 'Lodging Tax', amountMinor: 8172 }],
});

/** Paid at booking: a tender, so it does not lower the total. */
export const HOTEL_DEPOSIT_MINOR = 30000;

export const SAMPLES = [DINNER, GROCERY, CAFE, HOTEL] as const;
