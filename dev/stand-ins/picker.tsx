import { getDocumentAsync } from 'expo-document-picker';
import type { Picker } from '@/platform/services';
import { Overlay, present } from '../page/overlay';
import { Switch } from '../page/switch';
import { copyToCache } from './files';
import { switches } from './switches';

export const picker: Picker = {
  async pick(from) {
    const { cameraDenied, photosDenied, nextSample } = switches.getState();
    if ((from === 'camera' && cameraDenied) || (from === 'photos' && photosDenied)) return 'denied';

    const picked =
      nextSample && from !== 'backup'
        ? { uri: nextSample }
        : ((await getDocumentAsync({ base64: false })).assets?.[0] ?? 'cancelled');
    if (typeof picked === 'string') return picked;
    switches.setState({ nextSample: null });
    return { uri: await copyToCache(picked.uri) };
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
