import type { Locale, SourceKind } from '@tallyslip/core';
import type { Recognizer } from '@tallyslip/core/reading';
import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { Repository } from '@/storage/repository';

/** Files are named by URI. Writing creates missing folders, and replaces what is there. */
export interface FileStore {
  /** Private, kept, and out of cloud backups. It moves on updates, so store only `path`. */
  documentUri(path: string): string;
  cacheUri(path: string): string;
  /** Null if there is no such file. */
  size(uri: string): Promise<number | null>;
  /** The whole file, or up to `length` bytes from `offset`. */
  read(uri: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Text is written as UTF-8. */
  write(uri: string, content: Uint8Array | string): Promise<void>;
  append(uri: string, bytes: Uint8Array): Promise<void>;
  move(fromUri: string, toUri: string): Promise<void>;
  /** A file or a whole folder. Nothing happens if it is missing. */
  remove(uri: string): Promise<void>;
  /** The names in a folder, or none if it is missing. */
  list(folderUri: string): Promise<string[]>;
  /** Empties the cache, with the copies that pickers, rendering and printing leave behind. */
  clearCache(keepNames?: readonly string[]): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface PageImage {
  /** A JPEG in the cache, which `Image` can show. Whoever asked for it removes it. */
  uri: string;
  width: number;
  height: number;
}

export interface PageRequest {
  /** From 1. */
  page: number;
  /** The page is scaled to fit both. A photo is never enlarged. */
  maxWidth: number;
  maxHeight: number;
  /** From 0 to 1. */
  quality: number;
}

/** A source's type is told by its name: `<id>.<ext>`, or `<id>.<ext>.part` while it is staged. */
export interface PageRenderer {
  /** Refuses a damaged, locked or oversized source with a `UserError` that names the cause. */
  countPages(uri: string): Promise<number>;
  /** Upright, on white, and without the original's metadata. */
  render(uri: string, request: PageRequest): Promise<PageImage>;
}

export type PickedSourceKind = Exclude<SourceKind, 'manual'>;

/** A picked file is a copy in the cache, which the caller removes. */
export type PickResult = { uri: string } | 'cancelled' | 'denied';

export interface Picker {
  pick(from: PickedSourceKind | 'backup'): Promise<PickResult>;
  /** The photo that was taken while the system had killed the app, if any. */
  recoverPending(): Promise<{ uri: string } | null>;
  openSettings(): Promise<void>;
}

export interface PrintJob {
  html: string;
  /** In points. The HTML states the same in its `@page` rule, and draws its own margins. */
  page: { width: number; height: number };
}

export interface SharedFile {
  uri: string;
  mime: string;
}

export interface Sharer {
  /**
   * `sent` means the receiver is done with the files. `handedOver` means it may still read them,
   * as Android's mail apps do.
   */
  shareFiles(files: readonly SharedFile[]): Promise<'sent' | 'handedOver' | 'cancelled'>;
  shareText(text: string): Promise<void>;
}

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
  alert(title: string, message: string): Promise<void>;
}

/** Mounted while a day is being chosen. It presents itself above the screen. */
export interface DatePickerProps {
  day: string;
  onPick(day: string): void;
  onDismiss(): void;
}

/** Everything that the app needs from the device. An entry point builds it and hands it in. */
export interface Services {
  openRepository(): Promise<Repository>;
  /** Copies the database file as it is, for when it will not open. */
  copyDatabase(toUri: string): Promise<void>;
  files: FileStore;
  pages: PageRenderer;
  recognizer: Recognizer;
  picker: Picker;
  /** Gives the URI of a PDF in the cache. */
  print(job: PrintJob): Promise<string>;
  sharer: Sharer;
  dialogs: Dialogs;
  /** Small preferences, never the data. */
  settings: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    clear(): Promise<void>;
  };
  locale: Locale;
  /** In lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  newId(): string;
  now(): Date;
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input to use inside a bottom sheet, which lifts the sheet above the keyboard. */
  SheetInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> | undefined }>;
}
