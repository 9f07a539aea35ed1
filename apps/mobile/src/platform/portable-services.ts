import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from '@tallyslip/core';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openSqliteRepository } from '@/storage/sqlite-repository';
import { openDatabase } from './database';
import type { Services } from './services';

function deviceLocale(): Locale {
  const [locale] = getLocales();
  const decimalMark = locale.decimalSeparator === ',' ? ',' : '.';
  return {
    tag: locale.languageTag,
    decimalMark,
    groupMark: locale.digitGroupingSeparator ?? '',
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
  };
}

async function sha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The services whose libraries run in a browser as they do on a phone, so both entries use them. */
export const portableServices = () =>
  ({
    openRepository: async () => openSqliteRepository(await openDatabase()),
    settings: AsyncStorage,
    locale: deviceLocale(),
    sha256,
    newId: randomUUID,
    now: () => new Date(),
  }) satisfies Partial<Services>;
