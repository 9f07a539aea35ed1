import { currencies } from 'countries-list/currencies';
import { ensure } from '../errors';
import type { Currency } from '../model/types';

export interface CurrencyInfo extends Currency {
  name: string;
  symbols: readonly string[];
}

// Metals, funds and units of account have ISO codes, but no receipt is paid in them.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly CurrencyInfo[] = Object.entries(currencies)
  .filter(([code, { withdrawn }]) => !withdrawn && !NOT_MONEY.test(code))
  .map(([currencyCode, { name, decimals, symbol, symbolNative }]) => ({
    currencyCode,
    minorExponent: decimals,
    name,
    symbols: [...new Set([symbol, symbolNative])],
  }));

export const findCurrency = (code: string): CurrencyInfo | undefined =>
  CURRENCIES.find(({ currencyCode }) => currencyCode === code);

export function currencyOf(currencyCode: string): Currency {
  const found = findCurrency(currencyCode);
  ensure(found, `“${currencyCode}” is not an ISO 4217 currency code.`);
  return { currencyCode, minorExponent: found.minorExponent };
}
