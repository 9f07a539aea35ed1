import type { Ledger, Line, Receipt } from '../model/types';
import { inSequence, type Edit } from './apply';
import { editReceipt } from './receipts';

/** The lines that all of a receipt's people share equally, if this person is not among them. */
function communalLines({ lines }: Receipt, personId: string): Line[] {
  const present = new Set(lines.flatMap(({ shares }) => shares.map((share) => share.personId)));
  if (present.size < 2 || present.has(personId)) return [];
  return lines.filter(
    ({ splitMode, shares }) => splitMode === 'equal' && shares.length === present.size,
  );
}

export const joinableReceipts = ({ receipts }: Ledger, personId: string) =>
  receipts
    .map((receipt) => ({ receipt, lines: communalLines(receipt, personId) }))
    .filter(({ lines }) => lines.length > 0);

export const joinReceipts = (personId: string, receiptIds: readonly string[]): Edit =>
  inSequence(
    ...receiptIds.map((receiptId) =>
      editReceipt(receiptId, (receipt) => {
        const communal = new Set(communalLines(receipt, personId));
        const lines = receipt.lines.map((line) =>
          communal.has(line) ? { ...line, shares: [...line.shares, { personId }] } : line,
        );
        return { ...receipt, lines };
      }),
    ),
  );
