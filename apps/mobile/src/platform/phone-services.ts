import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import { privateStorage } from '../../modules/private-storage';
import { copyDatabase } from './copy-database';
import { DatePicker } from './DatePicker';
import { dialogs } from './dialogs';
import { files } from './files';
import { onnxRecognizer } from './onnx-recognizer';
import { pages } from './pages';
import { picker } from './picker';
import { portableServices } from './portable-services';
import { print } from './print';
import type { Services } from './services';
import { sharer } from './sharer';
import { visionRecognizer } from './vision-recognizer';

export function phoneServices(): Services {
  const portable = portableServices();
  return {
    ...portable,
    async openRepository() {
      await privateStorage?.excludeFromBackup();
      return portable.openRepository();
    },
    copyDatabase,
    files,
    pages,
    recognizer: Platform.OS === 'ios' ? visionRecognizer : onnxRecognizer,
    picker,
    print,
    sharer,
    dialogs,
    DatePicker,
    // Its ref is React Native's input, though it is typed as the gesture handler's.
    SheetInput: BottomSheetTextInput as Services['SheetInput'],
  };
}
