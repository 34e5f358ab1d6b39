import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { boxAround } from '@/domain/reading/bookFiles';
import { pageWithin } from '@/domain/reading/readingIn';
import { isPhoneOnItsSide, type PagePlace } from '@/domain/reading/spreads';

import type { PageArea } from '../../hooks/reader/useReader';
import { useReading } from '../../hooks/reader/useReading';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { RootRoutes, ScreenProps } from '../../routes';

export type Link = Omit<RootRoutes['Reader'], 'id'>;
export type PlaceControls = ReturnType<typeof usePlace>;
type Target = PagePlace & PageArea;

export interface ShownPlace extends Target {
  guided: boolean;
  /** Counts the moves that the pager did not make itself, and has to follow. */
  arrival: number;
}

/** A little of what comes before is shown above some boxes, in fractions of the sheet. */
const LEAD_IN = 0.08;

function placeOf(book: Book, { page, boxes, spot }: Target): Target {
  const around = boxes?.length ? boxAround(boxes) : undefined;
  const corner = around && { x: around.x + around.width, y: Math.max(0, around.y - LEAD_IN) };
  return { page: pageWithin(book, page), boxes, spot: spot ?? corner };
}

/** The place on this screen. It is the screen's own, so that another tab does not turn it. */
export function usePlace(book: Book, link: Link) {
  const { reading } = useServices();
  const toast = useToast();
  const navigation = useNavigation<ScreenProps<'Reader'>['navigation']>();
  const linked = link.page === undefined ? undefined : { page: link.page, boxes: link.area };
  const [shown, setShown] = useState<ShownPlace>(() => ({
    ...placeOf(book, linked ?? reading.of(book)?.resume ?? { page: 1 }),
    guided: Boolean(link.guided),
    arrival: 0,
  }));
  const [expected, expect] = useState<number>();
  const returnPage = useReading(book, ({ returnTo }) => returnTo?.page);
  const side = isPhoneOnItsSide(useWindowDimensions()) ? 'sideways' : 'upright';
  const zoom = useAppSelector((state) => state.reading.get(book.id)?.zoom?.[side] ?? 1);

  const show = useCallback(
    (to: Target, guided = false) => {
      const place = placeOf(book, to);
      setShown(({ arrival }) => ({ ...place, guided, arrival: arrival + 1 }));
      expect(undefined);
      return place;
    },
    [book, setShown, expect],
  );
  const jumpTo = useCallback((to: Target) => reading.jump(book, show(to)), [reading, book, show]);
  const guideTo = useCallback((to: Target) => void show(to, true), [show]);
  /** A turn from a page that a lesson led to leaves the learner's own place, as a jump does. */
  const save = (to: PagePlace) =>
    void (shown.guided ? reading.jump(book, to) : reading.turnTo(book, to));

  const [appliedPage, setAppliedPage] = useState(link.page);
  if (appliedPage !== link.page) {
    setAppliedPage(link.page);
    if (linked) show(linked, link.guided);
  }
  const open = useEffectEvent(() => {
    if (linked && !link.guided) return reading.jump(book, placeOf(book, linked));
    // A book that a lesson opens does not become the one to continue until it is read.
    if (shown.guided) return Promise.resolve(true);
    const isUnsure = reading.of(book)?.resume.fits === false;
    if (isUnsure) toast({ message: strings.reader.earlierVersion });
    return reading.open(book);
  });
  useEffect(() => {
    const saving = open();
    if (link.page === undefined) return;
    let current = true;
    // The address keeps the page until it is stored, in case of a reload in between.
    void saving.then(() => current && navigation.replaceParams({ id: book.id }));
    return () => void (current = false);
  }, [link.page, navigation, book.id]);

  // The book may have been read on in its original file meanwhile.
  useEffect(() => {
    let left: number | undefined;
    const stops = [
      navigation.addListener('blur', () => (left = reading.resumePage(book))),
      navigation.addListener('focus', () => {
        const resume = reading.of(book)?.resume;
        if (left !== undefined && resume && resume.page !== left) show(resume);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, reading, book, show]);

  return {
    shown,
    page: shown.page,
    zoom,
    returnPage,
    expected,
    /** Says where a jump is likely to go, before the learner has confirmed it. */
    expect,
    jumpTo,
    guideTo,
    turnTo: (to: PagePlace) => save(show(to)),
    /** Hears where the pager has come to rest. */
    restAt(to: PagePlace, toZoom: number, turned: boolean) {
      const guided = shown.guided && !turned;
      setShown(({ arrival }) => ({ ...to, guided, arrival }));
      if (!guided) save(to);
      if (toZoom !== zoom) void reading.setLook(book, { zoom: { [side]: toZoom } });
    },
    showWhole(wholePage: boolean) {
      void reading.setLook(book, { wholePage, zoom: { [side]: 1 } });
      setShown((place) => ({ ...place, arrival: place.arrival + 1 }));
    },
    goBack() {
      const { returnTo } = reading.of(book) ?? {};
      if (returnTo) void jumpTo(returnTo);
    },
    stay: () => void reading.dismissReturn(book),
  };
}
