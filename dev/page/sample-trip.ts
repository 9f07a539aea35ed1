import { addPerson, inSequence } from '@tallyslip/core';
import type { Services } from '@/platform/services';
import { createSettlement } from '@/state/ledger-actions';
import { openSession } from '@/state/session';

export async function addSampleTrip(services: Services) {
  const details = { title: 'Weekend by the lake', currencyCode: 'USD' };
  const people = inSequence(...['Ana', 'Ben', 'Chloe', 'Dev'].map(addPerson));
  await createSettlement(await openSession(services), details, people);
}
