import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';

import type { Book } from '@/domain/catalog/schema';
import { lightPicturePath, pagePicturePath } from '@/domain/reading/bookFiles';
import type { LaidLeaf } from '@/domain/reading/spreads';

import { PagePicture } from '../../../components/reader/PagePicture';
import { PageWindow } from '../../../components/reader/PageWindow';

export type PictureStatus = 'loading' | 'shown' | 'failed';

interface Props {
  book: Book;
  leaf: LaidLeaf;
  /** Its picture is heavy, and a lighter one is to be shown first. */
  lightFirst: boolean;
  /** What a screen reader calls it. Those that are not on the stage have none. */
  label: string | undefined;
  /** Its picture may be fetched though it is not on the stage. */
  ahead: boolean;
  /** Given to it once its picture is there. */
  drawnTestID: string | undefined;
  onStatus?(status: PictureStatus): void;
  /** The overlay, in fractions of the sheet. */
  children: ReactNode;
}

function usePicture() {
  const [status, setStatus] = useState<PictureStatus>('loading');
  const events = useMemo(
    () => ({ onLoad: () => setStatus('shown'), onError: () => setStatus('failed') }),
    [],
  );
  return [status, events, setStatus] as const;
}

export function LeafView({ book, leaf, lightFirst, label, ahead, onStatus, ...props }: Props) {
  const onStage = label !== undefined;
  const [full, fullEvents, setFull] = usePicture();
  const [light, lightEvents] = usePicture();
  const [wasOnStage, setWasOnStage] = useState(onStage);
  if (wasOnStage !== onStage) {
    setWasOnStage(onStage);
    if (full === 'failed') setFull('loading');
  }
  const status = light === 'shown' ? light : full;
  useLayoutEffect(() => onStatus?.(status), [onStatus, status]);

  const wanted = onStage || ahead;
  const showsLight = lightFirst && full !== 'shown' && light !== 'failed';
  const fetchesFull = showsLight ? onStage && light === 'shown' : wanted;
  const { x, y, width, height } = leaf.frame;
  return (
    <PageWindow
      role="img"
      accessible={onStage}
      aria-label={label}
      aria-hidden={!onStage}
      testID={status === 'shown' ? props.drawnTestID : undefined}
      window={leaf.window}
      style={{ position: 'absolute', top: y, start: x, width, height }}
    >
      {showsLight && (wanted || light === 'shown') && (
        <PagePicture path={lightPicturePath(book, leaf.page)} {...lightEvents} />
      )}
      {(full === 'shown' || (full === 'loading' && fetchesFull)) && (
        <PagePicture
          zoomable
          path={pagePicturePath(book, leaf.page)}
          priority={onStage || full === 'shown' ? 'high' : 'low'}
          {...fullEvents}
        />
      )}
      {status === 'shown' && props.children}
    </PageWindow>
  );
}
