import type { Wording } from '../words/cues';
import type { Cue } from '../words/keywords';

/** What a row's words say that it is. The arithmetic has the last word. */
export type Topic =
  | Exclude<Cue, 'included' | 'excluded' | 'suggestion' | 'wholeBill' | 'prepaid' | 'count'>
  | 'net'
  | 'includedTax'
  | 'plain';

/** The first rule whose cues are all there decides: "Total savings" is about savings. */
const RULES: readonly [readonly Cue[], Topic][] = [
  [['suggestion'], 'aside'],
  [['aside'], 'aside'],
  [['department', 'subtotal'], 'net'],
  [['subtotal'], 'subtotal'],
  [['total', 'included'], 'total'],
  [['change'], 'change'],
  [['saved'], 'saved'],
  [['total', 'excluded'], 'net'],
  [['total', 'discount'], 'saved'],
  [['discount', 'deposit'], 'tender'],
  [['discount'], 'discount'],
  [['tax', 'excluded'], 'net'],
  [['included', 'tax'], 'includedTax'],
  [['tax'], 'tax'],
  [['tip'], 'tip'],
  [['fee'], 'fee'],
  [['prepaid'], 'tender'],
  [['total', 'due'], 'total'],
  [['due'], 'due'],
  [['tender'], 'tender'],
  [['voucher'], 'voucher'],
  [['total', 'department'], 'net'],
  [['total', 'count'], 'net'],
  [['total'], 'total'],
  [['rounding'], 'rounding'],
  [['bottleReturn'], 'bottleReturn'],
  [['void'], 'void'],
  [['deposit'], 'deposit'],
  [['excluded'], 'net'],
  [['count'], 'net'],
  [['department'], 'department'],
];

export const topicOf = ({ cues }: Wording): Topic =>
  (cues.size > 0 && RULES.find(([needed]) => needed.every((cue) => cues.has(cue)))?.[1]) || 'plain';
