import {
  dayOf,
  editReceipt,
  fillFromReading,
  workingCurrency,
  type Currency,
  type Edit,
  type Ledger,
} from '@tallyslip/core';
import { readSource, type Reading } from '@tallyslip/core/reading';
import { orShowFailure } from './failures';
import { commit, storedLedger, type ReceiptAddress } from './ledger-actions';
import type { ReadingUnderWay, Session } from './session';

const NOTHING_READ: Reading = {
  text: '',
  merchant: null,
  date: null,
  totalMinor: null,
  lines: [],
  adjustments: [],
};

const receiptIn = ({ receipts }: Ledger, receiptId: string) =>
  receipts.find(({ id }) => id === receiptId);

/** Does nothing if, during the reading, the receipt was deleted, finalized or given another currency. */
const fillIfStillWanted =
  (receiptId: string, reading: Reading, readIn: Currency): Edit =>
  (ledger, context) => {
    const receipt = receiptIn(ledger, receiptId);
    const isWanted =
      receipt &&
      ledger.settlement.status === 'draft' &&
      workingCurrency(receipt, ledger).currencyCode === readIn.currencyCode;
    return isWanted ? editReceipt(receiptId, fillFromReading(reading))(ledger, context) : ledger;
  };

/**
 * Reads a receipt's source and fills the receipt in. The source is safe by now, so a failure to
 * read only leaves the receipt empty, with `ocrText` empty to say that it was tried.
 */
export async function readReceipt(session: Session, address: ReceiptAddress): Promise<void> {
  const { settlementId, receiptId } = address;
  const { store, services } = session;
  if (store.getState().readings[receiptId]) return;

  const signal = { aborted: false };
  const show = (reading: ReadingUnderWay | undefined) => {
    if (signal.aborted) return;
    store.setState(({ readings }) => ({ readings: { ...readings, [receiptId]: reading } }));
  };
  const cancel = () => {
    show(undefined);
    signal.aborted = true;
  };
  const onProgress = (progress: number) => show({ settlementId, progress, cancel });

  onProgress(0);
  try {
    const ledger = await storedLedger(session, settlementId);
    const receipt = receiptIn(ledger, receiptId);
    if (!receipt?.sourcePath) return;
    const currency = workingCurrency(receipt, ledger);
    const reading = await readSource(
      services.recognizer,
      services.files.documentUri(receipt.sourcePath),
      { currency, locale: services.locale, today: dayOf(services.now()) },
      { onProgress, signal },
    ).catch(() => NOTHING_READ);

    await session.inTurn(async () => {
      if (signal.aborted) return;
      await commit(session, settlementId, fillIfStillWanted(receiptId, reading, currency));
    });
  } finally {
    cancel();
  }
}

/** For a screen, which follows the reading through the store rather than waiting for it. */
export function startReading(session: Session, address: ReceiptAddress): void {
  void orShowFailure(session.services, 'Could not save the lines', () =>
    readReceipt(session, address),
  );
}
