import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import { pdfReads } from './pdfjs/pdfReads';
import type { PagePictureProps } from './types';

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  pointerEvents: 'none',
} as const;

// A picture that never arrives must not hold the PDF back for ever.
const LONGEST_WAIT_MS = 8000;

/** Not react-native-web's Image, which goes on fetching the pages that were flicked past. */
export function PagePicture({ uri, onLoad, onError }: PagePictureProps) {
  const element = useRef<HTMLImageElement>(null);
  const loaded = useEffectEvent(onLoad);
  const failed = useEffectEvent(onError);

  useLayoutEffect(() => {
    const image = element.current;
    if (!image) return;
    const resume = pdfReads.pauseReads();
    const patience = setTimeout(resume, LONGEST_WAIT_MS);
    image.onload = () => {
      loaded(image.naturalWidth / image.naturalHeight);
      resume();
    };
    image.onerror = () => {
      image.style.visibility = 'hidden';
      failed();
      resume();
    };
    image.src = uri;
    return () => {
      image.onload = image.onerror = null;
      image.removeAttribute('src');
      clearTimeout(patience);
      resume();
    };
  }, [uri]);

  return <img ref={element} alt="" fetchPriority="high" data-testid="page-picture" style={FILL} />;
}
