import type { FormatAmount } from './problems';
import type { Share, Split } from './split';

/** How a share arose, in words that can be checked with a pencil: "1/3 of 10.00, plus 0.01 leftover". */
export function shareReason(split: Split, share: Share, format: FormatAmount): string {
  const whole = format(split.amountMinor);
  if (split.method === 'custom') return `set amount of ${whole}`;
  const part =
    split.method === 'proportional'
      ? `${split.kind} of ${whole} on ${format(share.weight)} of ${format(split.totalWeight)}`
      : share.weight === split.totalWeight
        ? `all of ${whole}`
        : `${share.weight}/${split.totalWeight} of ${whole}`;
  const unit = format(Math.sign(split.amountMinor));
  return share.leftover ? `${part}, plus ${unit} leftover` : part;
}
