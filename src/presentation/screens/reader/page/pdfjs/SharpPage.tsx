import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import type { SharpPageProps } from '../types';

const FILL = { position: 'absolute', inset: 0, pointerEvents: 'none' } as const;
// Safari refuses a canvas of more than 16.7 million pixels.
const MOST_PIXELS = 12_000_000;
/** Lets a pinch end before the page is drawn again, and a flick pass before its ranges are asked for. */
const PAUSE_MS = 200;

interface Props extends SharpPageProps {
  pdf: PDFDocumentProxy;
  local: boolean;
  onError(): void;
}

async function draw(page: PDFPageProxy, pixelWidth: number, signal: AbortSignal) {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(pixelWidth / width, Math.sqrt(MOST_PIXELS / (width * height)));
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  // In a right-to-left canvas every glyph is drawn to the left of its place.
  canvas.dir = 'ltr';
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  const task = page.render({ canvas, viewport });
  signal.onabort = () => task.cancel();
  try {
    await task.promise;
    signal.throwIfAborted();
    return { canvas, aspect: width / height };
  } catch (error) {
    canvas.width = 0;
    throw error;
  } finally {
    signal.onabort = null;
  }
}

/** A canvas keeps its pixels until it is collected, unless it is made empty. */
function empty(holder: HTMLElement) {
  for (const canvas of holder.querySelectorAll('canvas')) canvas.width = 0;
  holder.replaceChildren();
}

/** Drawn out of sight, and put in place only when it is whole. */
export function SharpPage({ pdf, local, page, width, mayDraw, onDrawn, onError }: Props) {
  const element = useRef<HTMLDivElement>(null);
  const opened = useRef<PDFPageProxy>(undefined);
  const drawnWidth = useRef<number>(undefined);
  const pixelWidth = Math.max(1, Math.round(width * useWindowDimensions().scale));
  const drawn = useEffectEvent(onDrawn);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    const holder = element.current;
    if (!holder || !mayDraw || drawnWidth.current === pixelWidth) return;
    const drawing = new AbortController();
    const { signal } = drawing;
    const show = async () => {
      opened.current = await pdf.getPage(page);
      signal.throwIfAborted();
      const { canvas, aspect } = await draw(opened.current, pixelWidth, signal);
      empty(holder);
      holder.append(canvas);
      drawnWidth.current = pixelWidth;
      drawn(aspect);
    };
    const start = () => void show().catch(() => signal.aborted || failed());
    const atOnce = local && drawnWidth.current === undefined;
    const timer = atOnce ? void start() : setTimeout(start, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      drawing.abort();
    };
  }, [pdf, local, page, pixelWidth, mayDraw]);

  useEffect(() => {
    const holder = element.current;
    return () => {
      if (holder) empty(holder);
      drawnWidth.current = undefined;
      // Lets go of the page's decoded pictures, which are far larger than the canvas.
      opened.current?.cleanup();
    };
  }, []);

  return <div ref={element} data-testid="page-sharp" style={FILL} />;
}
