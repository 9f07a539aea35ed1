import type { Href } from 'expo-router';
import type { ReceiptAddress } from '@/state/ledger-actions';

type Params = Record<string, string>;

type SettlementPage =
  | 'edit'
  | 'export'
  | `${'source' | 'people' | 'person' | 'join' | 'finalize' | 'reopen' | 'repayment'}-sheet`;

type ReceiptPage =
  | 'currency'
  | 'reorder'
  | `${'line' | 'adjustment' | 'payers' | 'charged' | 'everyone' | 'options'}-sheet`;

const under = (folder: string, page?: string) => (page ? `${folder}/${page}` : folder);

export const settlementHref = (settlementId: string, page?: SettlementPage, params?: Params) =>
  ({
    pathname: under('/settlements/[settlementId]', page),
    params: { settlementId, ...params },
  }) as Href;

export const receiptHref = (address: ReceiptAddress, page?: ReceiptPage, params?: Params) =>
  ({
    pathname: under('/settlements/[settlementId]/receipts/[receiptId]', page),
    params: { ...address, ...params },
  }) as Href;
