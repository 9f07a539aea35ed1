import {
  duplicatesIn,
  formatMoney,
  LIMITS,
  numberedName,
  setReceiptCurrency,
  undoConversion,
} from '@tallyslip/core';
import { TextButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Scoped } from './receipt-scope';
import { useDeleteReceipt } from './use-delete-receipt';
import { useLastConversion } from './use-last-conversion';
import { useReadAgain } from './use-read-again';

function ForeignNotice({ scope: { ledger, receipt, readOnly, locale, change, open } }: Scoped) {
  const { foreign } = receipt;
  const { settlement } = ledger;
  const home = settlement.currencyCode;
  const isConfirmed = !!useLastConversion(receipt);
  if (!foreign) return null;
  if (foreign.totalMinor === undefined) {
    return (
      <Notice
        tone="warning"
        icon="globe"
        message={`${isConfirmed ? '' : `Is this receipt in ${foreign.currencyCode}? `}Check its lines in ${foreign.currencyCode}, then enter what it cost in ${home}.`}
      >
        <TextButton label="Enter amount charged" onPress={() => open('charged-sheet')} />
        <TextButton
          label={`No, it is in ${home}`}
          onPress={() => change(setReceiptCurrency(home))}
        />
      </Notice>
    );
  }
  const charged = formatMoney(receipt.printedTotalMinor ?? 0, settlement, locale);
  return (
    <Notice
      icon="globe"
      message={`${formatMoney(foreign.totalMinor, foreign, locale)}, charged as ${charged}.`}
    >
      {!readOnly && (
        <>
          <TextButton label="Change amount charged" onPress={() => open('charged-sheet')} />
          <TextButton
            label={`Edit in ${foreign.currencyCode}`}
            onPress={() => change(undoConversion)}
          />
        </>
      )}
    </Notice>
  );
}

export function ReceiptNotices({ scope }: Scoped) {
  const { ledger, receipt, readOnly } = scope;
  const { ocrText, lines, sourcePages = 1, sourceKind, sourcePath } = receipt;
  const askToDelete = useDeleteReceipt(scope);
  const twin = readOnly ? undefined : duplicatesIn(ledger.receipts).get(receipt);
  const readAgain = useReadAgain(scope);
  const wasRead = ocrText !== undefined && !readOnly;
  return (
    <>
      {readOnly && (
        <Notice icon="lock" message="This settlement is finalized. Reopen it to make changes." />
      )}
      {readAgain && !wasRead && (
        <Notice message="The text has not been read.">
          <TextButton label="Read it now" onPress={readAgain} />
        </Notice>
      )}
      {wasRead && lines.length === 0 && (
        <Notice
          tone="warning"
          message={`No ${ocrText.trim() ? 'prices' : 'text'} found — add lines manually.`}
        />
      )}
      {wasRead && sourcePages > LIMITS.recognizedPages && (
        <Notice
          message={`Read ${LIMITS.recognizedPages} of ${sourcePages} pages. Add any lines on the rest by hand.`}
        />
      )}
      {sourceKind !== 'manual' && !sourcePath && (
        <Notice
          icon="file-minus"
          message="The source is not included: this receipt was restored without its picture."
        />
      )}
      {twin && (
        <Notice
          tone="warning"
          icon="copy"
          message={`This looks the same as ${numberedName(twin, ledger.receipts.indexOf(twin))}. Was it added twice?`}
        >
          <TextButton label="Delete this one" color="danger" onPress={askToDelete} />
        </Notice>
      )}
      <ForeignNotice scope={scope} />
    </>
  );
}
