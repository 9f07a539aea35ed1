import { getDocumentAsync } from 'expo-document-picker';
import type { Picker } from '@/platform/services';
import { Overlay, present } from '../page/overlay';
import { Switch } from '../page/switch';
import { copyToCache } from './files';
import { switches } from './switches';

const chooseFile = async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.uri;

export const picker: Picker = {
  async pick(from) {
    const { cameraDenied, photosDenied, nextSample } = switches.getState();
    if ((from === 'camera' && cameraDenied) || (from === 'photos' && photosDenied)) return 'denied';

    const url = (from !== 'backup' && nextSample) || (await chooseFile());
    switches.setState({ nextSample: null });
    return url ? { uri: await copyToCache(url) } : 'cancelled';
  },

  recoverPending: async () => null,

  openSettings: () =>
    present((close) => (
      <Overlay role="dialog" title="Settings" onDismiss={close}>
        <Switch name="cameraDenied" />
        <Switch name="photosDenied" />
        <div className="actions">
          <button className="primary" onClick={() => close()}>
            Done
          </button>
        </div>
      </Overlay>
    )),
};
