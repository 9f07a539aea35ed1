// Fakes the native boundary. Each library's own JavaScript runs, and so does all of ours.
import { createHash, randomUUID } from 'node:crypto';
import { NativeModules, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { expo as manifest } from '../../../apps/mobile/app.json';
import { ExpoImageManipulator, OnnxText, SourcePages, VisionText } from './images';
import { ExpoSQLite } from './sqlite';
import {
  DateDialog,
  ExpoDocumentPicker,
  ExponentImagePicker,
  ExpoPrint,
  ExpoSharing,
  FileSharing,
  PrivateStorage,
} from './system';

Object.assign(globalThis.expo.modules, {
  ExpoDocumentPicker,
  ExpoImageManipulator,
  ExponentConstants: { executionEnvironment: 'bare', manifest },
  ExponentImagePicker,
  ExpoPrint,
  ExpoSharing,
  ExpoSQLite,
  FileSharing,
  SourcePages,
  ...(Platform.OS === 'ios' ? { VisionText, PrivateStorage } : { OnnxText }),
});

/** These libraries bring a fake of their native half, which jest-expo prefers to any other. */
const ownFake = (path: string) => jest.requireActual(`../../../node_modules/${path}`);

Object.assign(ownFake('expo-crypto/mocks/ExpoCrypto'), {
  randomUUID: () => randomUUID(),
  digest: (_algorithm, output, data) => output.set(createHash('sha256').update(data).digest()),
});

Object.assign(ownFake('expo-localization/mocks/ExpoLocalization'), {
  getLocales: () => [
    {
      languageTag: 'en-US',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
      regionCode: 'US',
      currencyCode: 'USD',
    },
  ],
});

// Android parses each address with java.net.URI, which is stricter than the library's fake.
ownFake('expo-file-system/mocks/FileSystem').FileSystemFile.prototype.validatePath = function () {
  if (/[\s"<>[\\\]^`{|}#?]|%(?![\dA-F]{2})/i.test(this.uri)) {
    throw new Error(`Illegal character in path: ${this.uri}`);
  }
};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = DateDialog;
}

// Nothing has a size here, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(2000),
    measureFirstChildLayout: sized(2000),
    measureItemLayout: sized(60),
  };
});

// In a debug build, SQLite would look for Metro.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

// Nor has a view a native handle, which the sheet remarks on at every render.
const { warn } = console;
console.warn = (...words) => /scrollable node handle/.test(words[0]) || warn(...words);
