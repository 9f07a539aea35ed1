import { getCountryDataList } from 'countries-list';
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

const portable = portableServices();
const region = getCountryDataList().find(({ iso2 }) => iso2 === portable.locale.regionCode);

export const services: Services = {
  ...portable,
  // A phone knows its region's currency, and a browser does not.
  locale: { ...portable.locale, currencyCode: region?.currency[0] ?? null },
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
