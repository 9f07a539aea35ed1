import type { Split } from '@tallyslip/core';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import type { Scoped } from '../receipt-scope';
import { ShareList } from './ShareRows';

/** A line or adjustment of a finalized settlement, to read only. */
export function SharesSheet({ scope, split }: Scoped & { split: Split }) {
  return (
    <Sheet title={split.name}>
      <Section label={`Shares of ${scope.format(split.amountMinor)}`}>
        <ShareList scope={scope} split={split} />
      </Section>
    </Sheet>
  );
}
