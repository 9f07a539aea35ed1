/** Folder names, then a file's, in the browser's origin private file system. */
export type Path = readonly string[];

export async function folderAt(path: Path, create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of path) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export async function fileAt(path: Path, create = false) {
  const folder = await folderAt(path.slice(0, -1), create);
  return folder.getFileHandle(path.at(-1) ?? '', { create });
}

export async function removeAt(path: Path) {
  const folder = await folderAt(path.slice(0, -1));
  await folder.removeEntry(path.at(-1) ?? '', { recursive: true });
}

export const ifMissing =
  <T>(value: T) =>
  (error: Error): T => {
    if (error.name === 'NotFoundError') return value;
    throw error;
  };
