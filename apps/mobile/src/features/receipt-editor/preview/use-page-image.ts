import { useEffect, useState } from 'react';
import type { PageImage } from '@/platform/services';
import { useServices } from '@/state/hooks';

const PREVIEW_SIZE = { maxWidth: 1800, maxHeight: 6000, quality: 0.8 };

/** The editor and the line sheet show the same page, so they share one rendering of it. */
const inUse = new Map<string, { image: Promise<PageImage>; users: number }>();

/** Undefined while it is being rendered, and null if it cannot be. */
export function usePageImage(sourcePath: string, page: number): PageImage | null | undefined {
  const { pages, files } = useServices();
  const key = `${page} ${sourcePath}`;
  const [result, setResult] = useState<{ key: string; image: PageImage | null }>();

  useEffect(() => {
    const shared = inUse.get(key) ?? {
      image: pages.render(files.documentUri(sourcePath), { page, ...PREVIEW_SIZE }),
      users: 0,
    };
    inUse.set(key, shared);
    shared.users++;
    let wanted = true;
    void shared.image.catch(() => null).then((image) => wanted && setResult({ key, image }));

    return () => {
      wanted = false;
      if (--shared.users > 0) return;
      inUse.delete(key);
      // A copy that cannot be removed now goes with the sweep at the next start.
      shared.image.then(({ uri }) => files.remove(uri)).catch(() => {});
    };
  }, [key, page, sourcePath, pages, files]);

  return result?.key === key ? result.image : undefined;
}
