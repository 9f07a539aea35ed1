import { files } from './files';

/** Where the image picker has the camera write. It deletes the file once it has answered. */
const CAMERA_FOLDER = 'ImagePicker';

/**
 * The photo that was taken after Android had killed the app. The picker's `getPendingResultAsync`
 * never gives it, because Expo notes a launch only in `onDestroy`, which a kill skips.
 */
export async function claimPhoto(): Promise<{ uri: string } | null> {
  for (const name of await files.list(files.cacheUri(CAMERA_FOLDER))) {
    const photo = files.cacheUri(`${CAMERA_FOLDER}/${name}`);
    // A camera that was cancelled leaves the file empty.
    if (!(await files.size(photo))) continue;
    // Moved away first, so that a photo too large to open cannot end every start.
    const uri = files.cacheUri(name);
    await files.move(photo, uri);
    return { uri };
  }
  return null;
}
