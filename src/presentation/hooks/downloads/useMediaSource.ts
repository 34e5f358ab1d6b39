import { useEffect, useState } from 'react';

import type { MediaSource } from '@/domain/downloads/mediaService';

/** Holds what `open` gives for as long as `open` stays the same. Undefined until it has come. */
export function useMediaSource(open: (() => Promise<MediaSource>) | undefined) {
  const [opened, setOpened] = useState<{ by: typeof open; source: MediaSource }>();
  useEffect(() => {
    let current = true;
    const opening = open?.();
    void opening?.then((source) => current && setOpened({ by: open, source }));
    return () => {
      current = false;
      void opening?.then((source) => source.release());
    };
  }, [open]);
  return opened?.by === open ? opened?.source : undefined;
}
