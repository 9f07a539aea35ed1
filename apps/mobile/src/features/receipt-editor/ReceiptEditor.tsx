import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  needsCheck,
  paintingLosesShares,
  paintLine,
  receiptName,
  receiptNumber,
  type Line,
} from '@tallyslip/core';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/Button';
import { Column } from '@/components/layout';
import { LIST_PADDING, Screen } from '@/components/Screen';
import { orShowFailure } from '@/state/failures';
import { useScreenState, useSession } from '@/state/hooks';
import { undoReceiptChange } from '@/state/ledger-actions';
import { AdjustmentList } from './AdjustmentList';
import { BrushBar } from './BrushBar';
import { LineRow } from './LineRow';
import { MerchantField } from './MerchantField';
import { SourcePreview } from './preview/SourcePreview';
import { ReadingProgress } from './ReadingProgress';
import type { Scoped } from './receipt-scope';
import { ReceiptHeader } from './ReceiptHeader';
import { ReconciliationBar } from './ReconciliationBar';
import { ReviewButton } from './ReviewButton';
import { useBrush } from './use-brush';
import { useKeyboardOpen } from './use-keyboard-open';

// On a short screen, or under large text, the lines come first.
const HEIGHT_FOR_PHOTO = 640;
const HEIGHT_FOR_FIXED_TOTALS = 540;

function TopBarActions({ scope: { address, open } }: Scoped) {
  const session = useSession();
  const canUndo = useScreenState(({ undoable }) => undoable[0]?.receipt.id === address.receiptId);
  const undo = () => {
    Keyboard.dismiss();
    return orShowFailure(session.services, 'Could not undo', () =>
      undoReceiptChange(session, address.settlementId),
    );
  };
  return (
    <>
      <IconButton icon="corner-up-left" label="Undo" disabled={!canUndo} onPress={undo} />
      <IconButton
        icon="more-horizontal"
        label="Receipt options"
        onPress={() => open('options-sheet')}
      />
    </>
  );
}

function Editor({ scope }: Scoped) {
  const { ledger, receipt, readOnly, format, change, open } = scope;
  const brush = useBrush(scope);
  const typing = useKeyboardOpen();
  const list = useRef<FlashListRef<Line>>(null);
  const [selectedId, select] = useState<string>();
  const { height, fontScale } = useWindowDimensions();
  const isCramped = height / fontScale < HEIGHT_FOR_FIXED_TOTALS;
  const [folded, setFolded] = useState(height / fontScale < HEIGHT_FOR_PHOTO);
  const showsPhoto = !!receipt.sourcePath && !folded;

  const editLine = useCallback(
    ({ id }: Line) => {
      select(id);
      open('line-sheet', { lineId: id });
    },
    [open],
  );
  const pressLine = useCallback(
    (line: Line, isSelected: boolean) => {
      select(line.id);
      const painting = brush.personIds;
      if (painting && !paintingLosesShares(line, painting))
        void change(paintLine(line.id, painting));
      else if (painting || isSelected || !showsPhoto || !line.corners) editLine(line);
    },
    [brush.personIds, showsPhoto, change, editLine],
  );
  const pointAt = (line: Line) => {
    select(line.id);
    list.current?.scrollToItem({ item: line, viewPosition: 0.5, animated: true });
  };

  return (
    <Screen
      title={receiptName(receipt)}
      titleField={readOnly ? undefined : <MerchantField scope={scope} />}
      subtitle={`${receiptNumber(ledger.receipts.indexOf(receipt))} · ${receipt.reviewState === 'reviewed' ? 'Reviewed' : 'Unreviewed'}`}
      actions={!readOnly && <TopBarActions scope={scope} />}
      footer={
        <>
          {!readOnly && !typing && receipt.lines.length > 0 && (
            <BrushBar scope={scope} brush={brush} />
          )}
          {!isCramped && <ReconciliationBar scope={scope} />}
          {!readOnly && !typing && <ReviewButton scope={scope} />}
        </>
      }
    >
      {receipt.sourcePath && (
        <SourcePreview
          receipt={receipt}
          sourcePath={receipt.sourcePath}
          selectedId={selectedId}
          onSelect={pointAt}
          folded={folded || typing}
          onFold={(fold) => {
            Keyboard.dismiss();
            setFolded(fold);
          }}
        />
      )}
      <FlashList
        ref={list}
        data={receipt.lines}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LineRow
            line={item}
            people={ledger.people}
            foreign={receipt.foreign}
            brush={brush.personIds}
            isSelected={showsPhoto && item.id === selectedId}
            isDoubtful={receipt.reviewState === 'unreviewed' && needsCheck(item)}
            format={format}
            onPress={pressLine}
            onEdit={editLine}
          />
        )}
        ListHeaderComponent={<ReceiptHeader scope={scope} brush={brush} />}
        ListFooterComponent={
          <Column gap="sm" style={LIST_PADDING}>
            <AdjustmentList scope={scope} />
            {isCramped && <ReconciliationBar scope={scope} />}
          </Column>
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

export function ReceiptEditor({ scope }: Scoped) {
  const reading = useScreenState(({ readings }) => readings[scope.receipt.id]);
  return reading ? <ReadingProgress {...reading} /> : <Editor scope={scope} />;
}
