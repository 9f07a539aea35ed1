import { TextInput } from 'react-native';
import { portableServices } from '@/platform/portable-services';
import type { Services } from '@/platform/services';
import { copyDatabase, openRepository } from './database';
import { DatePicker } from './date-picker';
import { dialogs } from './dialogs';
import { files } from './files';
import { pages, print, recognizer } from './host';
import { picker } from './picker';
import { sharer } from './sharer';

export const services: Services = {
  ...portableServices(),
  openRepository,
  copyDatabase,
  files,
  pages,
  recognizer,
  picker,
  print,
  sharer,
  dialogs,
  DatePicker,
  // The bottom sheet's own input throws on blur in a browser, which has no keyboard to avoid.
  SheetInput: TextInput,
};
