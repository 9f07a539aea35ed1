// The system's own screens, which a test answers in the organizer's place.
import { File } from 'expo-file-system';
import { leaveInCache } from './disk';

const cancelled = async () => ({ canceled: true, assets: null });

export const ExponentImagePicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(cancelled),
  launchImageLibraryAsync: jest.fn(cancelled),
};

export const ExpoDocumentPicker = { getDocumentAsync: jest.fn(cancelled) };

/** A picker's answer. It has copied the file, and named it `.jpeg` whatever it holds. */
export const picked = (bytes: Uint8Array) => async () => ({
  canceled: false,
  assets: [{ uri: leaveInCache('ImagePicker', 'jpeg', bytes) }],
});

export const ExpoPrint = {
  printToFileAsync: jest.fn(async ({ html }) => ({ uri: leaveInCache('Print', 'pdf', html) })),
};

export const ExpoSharing = { shareAsync: jest.fn(async () => {}) };

/** Sees each file as it is while the sheet is open. Gives whether an app is chosen. */
export const shareSheet = jest.fn(
  (_files: { name: string; mime: string; text: string }[]) => false,
);

export const FileSharing = {
  async shareFiles(uris, mimes) {
    // Android's provider serves this folder alone.
    for (const uri of uris) expect(uri).toMatch(/^file:\/\/\/mock\/cache\/outbox\//);
    const files = uris.map((uri) => new File(uri));
    return shareSheet(
      files.map((file, index) => ({ name: file.name, mime: mimes[index], text: file.textSync() })),
    );
  },
};

export const PrivateStorage = {
  excludeFromBackup: jest.fn(async () => {}),
  emptyTemporaryFolder: jest.fn(async () => {}),
};

export const DateDialog = { open: jest.fn(), dismiss: jest.fn() };
