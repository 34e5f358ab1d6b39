import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Book } from '@/domain/catalog/schema';
import { pageWithin, type JumpReason } from '@/domain/reading/place';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../routes';

export type PlaceControls = ReturnType<typeof usePlace>;

/** The page on this screen. It is the screen's own, so that another tab does not turn it. */
export function usePlace(book: Book, linkedPage: number | undefined) {
  const { reading } = useServices();
  const navigation = useNavigation<ScreenProps<'Reader'>['navigation']>();
  const [wanted, setWanted] = useState(() => linkedPage ?? reading.resumePage(book) ?? 1);
  const [expected, expect] = useState<number>();
  const [appliedLink, setAppliedLink] = useState(linkedPage);
  if (appliedLink !== linkedPage) {
    setAppliedLink(linkedPage);
    if (linkedPage !== undefined) setWanted(linkedPage);
  }
  const page = pageWithin(book, wanted);
  const stored = useAppSelector((state) => state.reading.get(book.id)?.returnTo?.page);
  const returnPage = stored && pageWithin(book, stored);

  const open = useEffectEvent(() => reading.open(book, linkedPage));
  useEffect(() => {
    const saving = open();
    if (linkedPage === undefined) return;
    let current = true;
    // The address keeps the page until it is stored, in case of a reload in between.
    void saving.then(() => current && navigation.setParams({ page: undefined }));
    return () => void (current = false);
  }, [linkedPage, navigation]);

  const turnTo = useCallback(
    (to: number) => {
      setWanted(to);
      expect(undefined);
      void reading.turnTo(book, to);
    },
    [reading, book],
  );

  return {
    page,
    returnPage: returnPage === page ? undefined : returnPage,
    expected,
    /** Says where a jump is likely to go, before the learner has confirmed it. */
    expect,
    turnTo,
    jump(to: number, reason: JumpReason) {
      setWanted(to);
      void reading.jump(book, page, to, reason);
    },
    goBack() {
      if (returnPage) turnTo(returnPage);
      void reading.dismissReturn(book);
    },
    stay: () => void reading.dismissReturn(book),
  };
}
