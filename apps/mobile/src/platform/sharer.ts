import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { fileSharing } from '../../modules/file-sharing';
import type { Sharer } from './services';

export const sharer: Sharer = {
  async shareFiles(files) {
    const [first, ...others] = files;
    if (Platform.OS === 'ios' && first?.mime === 'application/pdf' && others.length === 0) {
      await shareAsync(first.uri);
      // The library cannot tell a send, so none is claimed. Either way the file is done with.
      return 'cancelled';
    }
    const isSent = await fileSharing.shareFiles(
      files.map(({ uri }) => uri),
      files.map(({ mime }) => mime),
    );
    if (!isSent) return 'cancelled';
    return Platform.OS === 'ios' ? 'sent' : 'handedOver';
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
