import { dayOf, editReceipt, fillFromReading, workingCurrency, type Ledger } from '@tallyslip/core';
import { readSource, type Reading } from '@tallyslip/core/reading';
import { commit, storedLedger, type ReceiptAddress } from './ledger-actions';
import type { ScreenState, Session } from './session';

const NOTHING_READ: Reading = {
  text: '',
  merchant: null,
  date: null,
  totalMinor: null,
  lines: [],
  adjustments: [],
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
  const show = (reading: ScreenState['readings'][string]) => {
    if (signal.aborted) return;
    store.setState(({ readings }) => ({ readings: { ...readings, [receiptId]: reading } }));
  };
  const cancel = () => {
    show(undefined);
    signal.aborted = true;
  };
  const onProgress = (progress: number) => show({ progress, cancel });
  const receiptIn = ({ receipts }: Ledger) => receipts.find(({ id }) => id === receiptId);

  onProgress(0);
  try {
    const ledger = await storedLedger(session, settlementId);
    const receipt = receiptIn(ledger);
    if (!receipt?.sourcePath) return;
    const reading = await readSource(
      services.recognizer,
      services.files.documentUri(receipt.sourcePath),
      {
        currency: workingCurrency(receipt, ledger),
        locale: services.locale,
        today: dayOf(services.now()),
      },
      { onProgress, signal },
    ).catch(() => NOTHING_READ);

    await session.inTurn(async () => {
      const stillStored = (await session.repository.takenIds([receiptId])).size > 0;
      if (signal.aborted || !stillStored) return;
      await commit(session, settlementId, editReceipt(receiptId, fillFromReading(reading)));
    });
  } finally {
    cancel();
  }
}
