import { formatAmount, type Currency, type FormatAmount, type Ledger } from '@tallyslip/core';
import { useIsFocused } from 'expo-router';
import { createContext, use, useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/platform/services';
import { orShowFailure } from './failures';
import type { ScreenState, Session } from './session';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);

export const useServices = (): Services => use(ServicesContext)!;
export const useSession = (): Session => use(SessionContext)!;

export const useScreenState = <T>(select: (state: ScreenState) => T): T =>
  useStore(useSession().store, select);

/** The open settlement. Routes under `settlements/[settlementId]` render only once it is there. */
export const useLedger = (): Ledger => useScreenState(({ ledger }) => ledger!);

const ignoreChanges = () => () => {};

/** For a screen that others cover, so that edits made there do not redraw it. */
export function useLedgerWhileFocused(): Ledger {
  const { store } = useSession();
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => store.getState().ledger!);
}

export function useFormat({ minorExponent }: Currency): FormatAmount {
  const { locale } = useServices();
  return useCallback(
    (amount) => formatAmount(amount, { minorExponent }, locale),
    [minorExponent, locale],
  );
}

/** Runs one action at a time, so that a double tap acts once, and shows why if it fails. */
export function useAction() {
  const services = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(failureTitle: string, action: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await orShowFailure(services, failureTitle, action);
    running.current = false;
    setBusy(false);
  }
  return { run, busy };
}
