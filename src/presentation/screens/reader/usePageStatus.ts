import { useEffect, useState } from 'react';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import type { PictureStatus } from './page/LeafView';

/** After this long the learner is told. The picture is still shown if it comes. */
const PATIENCE_MS = 8000;

export type PageFault = 'offline' | 'late' | 'failed';

/** Whether the current page is on screen, why not, and the way to try again. */
export function usePageStatus(page: number, laidOut: boolean) {
  const { connection } = useServices();
  const online = useAppSelector((state) => state.connection.online);
  const [picture, onStatus] = useState<PictureStatus>('loading');
  const [attempt, setAttempt] = useState(0);
  const [late, setLate] = useState(false);
  const shown = picture === 'shown' && laidOut;
  useEffect(() => {
    if (shown) return;
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setLate(false);
    };
  }, [shown, page, attempt]);

  const stuck = picture === 'failed' || late;
  useEffect(() => void (stuck && connection.check()), [stuck, connection]);

  const [wasOnline, setWasOnline] = useState(online);
  if (wasOnline !== online) {
    setWasOnline(online);
    if (online && stuck) setAttempt(attempt + 1);
  }

  const fault: PageFault = picture !== 'failed' ? 'late' : online ? 'failed' : 'offline';
  return {
    shown,
    fault: stuck ? fault : undefined,
    attempt,
    onStatus,
    retry: () => setAttempt(attempt + 1),
  };
}
