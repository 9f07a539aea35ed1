import { expect, it } from 'vitest';
import { NOW } from '../../../../test/support/ledgers';
import { testServices } from '../../../../test/support/services';
import { shareFromOutbox, sweepCache } from './outbox';

async function shared(outcome) {
  const services = testServices({ sharer: { shareFiles: async () => outcome } });
  const wasSent = await shareFromOutbox(services, async (uriFor) => {
    await services.files.write(uriFor('pack.csv'), 'record');
    return [{ uri: uriFor('pack.csv'), mime: 'text/csv' }];
  });
  return { files: services.files, wasSent };
}

it.for([
  ['cancelled', false],
  ['sent', true],
])('leaves no file once a share is %s', async ([outcome, expected]) => {
  const { files, wasSent } = await shared(outcome);
  expect([wasSent, files.contents.size]).toEqual([expected, 0]);
});

it.for([
  [23, true],
  [25, false],
  [-25, false],
])(
  'with the clock moved by %i hours, keeps what another app was handed: %s',
  async ([hours, isKept]) => {
    const { files } = await shared('handedOver');
    await sweepCache({ files, now: () => new Date(Date.parse(NOW) + hours * 3_600_000) });
    expect([...files.contents.keys()].some((uri) => uri.endsWith('pack.csv'))).toBe(isKept);
  },
);
