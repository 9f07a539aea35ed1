import type { SharedFile, Sharer } from '@/platform/services';
import { Overlay, present } from '../page/overlay';
import { readBlob } from './files';

const kilobytes = new Intl.NumberFormat('en', { style: 'unit', unit: 'kilobyte' });

// A copy, since the app deletes its file as soon as the sheet closes.
async function downloadOf({ uri, mime }: SharedFile) {
  const file = await readBlob(uri);
  const href = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: mime }));
  return { href, name: file.name, size: kilobytes.format(Math.ceil(file.size / 1000)) };
}

export const sharer: Sharer = {
  async shareFiles(files) {
    const downloads = await Promise.all(files.map(downloadOf));
    const outcome = await present<'sent' | 'cancelled'>((answer) => (
      <Overlay role="dialog" title="Share" onDismiss={() => answer('cancelled')}>
        <p>Choose each file that you want to save.</p>
        <ul className="downloads">
          {downloads.map(({ href, name, size }) => (
            <li key={href}>
              <a href={href} download={name}>
                {name}
              </a>
              <span>{size}</span>
            </li>
          ))}
        </ul>
        <div className="actions">
          <button onClick={() => answer('cancelled')}>Cancel</button>
          <button className="primary" onClick={() => answer('sent')}>
            Done
          </button>
        </div>
      </Overlay>
    ));
    for (const { href } of downloads) URL.revokeObjectURL(href);
    return outcome;
  },

  shareText: (text) =>
    present((close) => (
      <Overlay role="dialog" title="Share" onDismiss={close}>
        <textarea aria-label="Message" rows={9} value={text} readOnly />
        <div className="actions">
          <button onClick={() => close()}>Cancel</button>
          <button
            className="primary"
            onClick={() => navigator.clipboard.writeText(text).then(close)}
          >
            Copy
          </button>
        </div>
      </Overlay>
    )),
};
