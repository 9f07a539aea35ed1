import { ensure, SOURCE_MIMES, SOURCE_REFUSALS } from '@tallyslip/core';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { privateStorage } from '../../modules/private-storage';
import type { Picker, PickResult } from './services';
import { claimPhoto } from './unclaimed-photo';

// Below 1, Android decodes the camera's file whole. iOS has no such file, and always encodes.
const CAMERA_QUALITY = Platform.OS === 'ios' ? 0.85 : 1;

function copyIn({ assets }: { assets?: { uri: string }[] | null }): { uri: string } | 'cancelled' {
  const uri = assets?.[0]?.uri;
  if (!uri) return 'cancelled';
  // Android makes no copy of what it cannot identify, and gives the original's address.
  ensure(uri.startsWith('file:'), SOURCE_REFUSALS.damaged);
  return { uri };
}

const PICKERS: Record<Parameters<Picker['pick']>[0], () => Promise<PickResult>> = {
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? copyIn(await launchCameraAsync({ quality: CAMERA_QUALITY })) : 'denied';
  },
  // The system's picker needs no permission. These options make it copy the original's bytes.
  photos: () =>
    launchImageLibraryAsync({
      quality: 1,
      preferredAssetRepresentationMode: Representation.Current,
    }).then(copyIn),
  files: () => getDocumentAsync({ type: [...SOURCE_MIMES, 'image/heif'] }).then(copyIn),
  // Mail and drive apps give a zip or JSON file all sorts of types, so its content decides.
  backup: () => getDocumentAsync().then(copyIn),
};

export const picker: Picker = {
  pick: (from) => PICKERS[from]().finally(() => privateStorage?.emptyTemporaryFolder()),
  recoverPending: claimPhoto,
  openSettings: () => Linking.openSettings(),
};
