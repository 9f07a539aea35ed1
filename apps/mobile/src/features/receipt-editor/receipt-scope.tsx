import {
  breakdownOf,
  workingCurrency,
  type Breakdown,
  type Currency,
  type FormatAmount,
  type Ledger,
  type Locale,
  type Receipt,
  type ReceiptEdit,
} from '@tallyslip/core';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, type ComponentType } from 'react';
import { Keyboard } from 'react-native';
import { receiptHref, settlementHref } from '@/routes';
import { orShowFailure } from '@/state/failures';
import { useFormat, useLedger, useSession } from '@/state/hooks';
import { changeReceipt, type ReceiptAddress } from '@/state/ledger-actions';

/** What the editor and its sheets share. The functions keep their identity between edits. */
export interface ReceiptScope {
  address: ReceiptAddress;
  ledger: Ledger;
  receipt: Receipt;
  breakdown: Breakdown;
  readOnly: boolean;
  currency: Currency;
  locale: Locale;
  format: FormatAmount;
  /** Saves an edit, or shows why not. Gives whether it was saved. */
  change(edit: ReceiptEdit, undoGroup?: string): Promise<boolean>;
  open(page: Parameters<typeof receiptHref>[1], params?: Record<string, string>): void;
}

export interface Scoped {
  scope: ReceiptScope;
}

/** Makes a route of a screen that works on one receipt. It leaves once the receipt is deleted. */
export function withReceipt(Screen: ComponentType<Scoped>) {
  return function ReceiptRoute() {
    const session = useSession();
    const ledger = useLedger();
    const { settlementId, receiptId } = useLocalSearchParams<{
      settlementId: string;
      receiptId: string;
    }>();
    const receipt = ledger.receipts.find(({ id }) => id === receiptId);
    const currency = receipt ? workingCurrency(receipt, ledger) : ledger.settlement;
    const format = useFormat(currency);

    const actions = useMemo<Pick<ReceiptScope, 'address' | 'change' | 'open'>>(() => {
      const address = { settlementId, receiptId };
      return {
        address,
        change: (edit, undoGroup) =>
          orShowFailure(session.services, 'Could not save the change', () =>
            changeReceipt(session, address, edit, undoGroup),
          ).then(Boolean),
        open(page, params) {
          Keyboard.dismiss();
          router.navigate(receiptHref(address, page, params));
        },
      };
    }, [session, settlementId, receiptId]);

    const isGone = !receipt;
    useFocusEffect(
      useCallback(() => {
        if (isGone) router.dismissTo(settlementHref(settlementId, undefined, { tab: 'receipts' }));
      }, [isGone, settlementId]),
    );
    if (!receipt) return null;

    const breakdown = breakdownOf(receipt, ledger.people);
    const readOnly = ledger.settlement.status === 'finalized';
    const { locale } = session.services;
    return (
      <Screen
        scope={{ ...actions, ledger, receipt, breakdown, readOnly, currency, locale, format }}
      />
    );
  };
}
