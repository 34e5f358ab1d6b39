import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import { anchorOf } from '@/domain/bookmarks/anchor';
import type { Mark } from '@/domain/bookmarks/mark';
import { noteLength } from '@/domain/bookmarks/note';
import { cautionOf, formatMoment, kindLabel } from '@/domain/notebook/entry';

import { useEditBookmark } from '../../hooks/bookmarks/useBookmarkEditor';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useOpenLesson } from '../../hooks/player/useOpenLesson';
import { useCatalog } from '../../hooks/useCatalog';
import { IconButton } from '../common/controls/IconButton';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Pill } from '../common/display/Pill';
import { Card } from '../common/layout/Card';
import { SpokenThere } from '../following/SpokenThere';
import { MarkedLines, WithPageLabel } from './MarkedPage';

const words = strings.bookmarks;
/** A longer note goes under the pills, where it has the row's whole width. */
const BESIDE_PILLS = { one: 40, wide: 16 };

interface Props {
  bookmark: Mark;
  /** What a tap does, in place of opening the player or the page. */
  onOpen?(bookmark: Mark): void;
  /** Called before the row opens a screen, so that the sheet that holds it can close. */
  onLeave?(): void;
  /** Under an open sheet that lists the same bookmarks. */
  covered?: boolean;
  /** Cuts a long note short, and leaves out the picture of its lines. */
  lines?: number;
}

export const BookmarkRow = memo(function BookmarkRow(props: Props) {
  return (
    <WithPageLabel mark={props.bookmark}>
      {(pageLabel) => <LabelledRow {...props} pageLabel={pageLabel} />}
    </WithPageLabel>
  );
});

function LabelledRow(props: Props & { pageLabel: string }) {
  const { bookmark, onOpen, onLeave, covered, lines, pageLabel } = props;
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const edit = useEditBookmark();
  const inFront = useIsFocused() && !covered;
  const named = (testID: string) => (inFront ? testID : undefined);
  const { moment, page } = anchorOf(bookmark);
  const { lessonObstacle, bookObstacle } = useObstacles(bookmark);
  const obstacle = onOpen ? undefined : moment ? lessonObstacle : bookObstacle;
  const aside = obstacle ?? cautionOf(bookmark);
  const shortPage = strings.reader.shortPage(pageLabel);
  const place = moment ? formatMoment(moment) : shortPage;
  const action = moment ? words.playFrom(formatClock(moment.timeSec)) : words.openPage(pageLabel);
  const [note, kind] = [bookmark.note.trim(), kindLabel(bookmark)];
  const room = BESIDE_PILLS[moment?.endSec || (moment && page) ? 'wide' : 'one'];
  const stacked = lines === undefined && noteLength(note + (kind ?? '')) > room;

  function openPage() {
    onLeave?.();
    if (!page) return;
    navigation.navigate(
      'Reader',
      { id: page.bookId, page: page.page, area: page.area },
      { pop: true },
    );
  }

  function open() {
    if (onOpen) return onOpen(bookmark);
    if (!moment) return openPage();
    onLeave?.();
    openLesson(moment.lessonId, moment.timeSec, moment.endSec);
  }

  return (
    <Card className="mb-2.5">
      <View className="flex-row items-center">
        <Touchable
          testID={named('bookmark-row')}
          aria-label={[action, kind, note, aside].filter(Boolean).join('، ')}
          disabled={obstacle !== undefined}
          onPress={open}
          className={`min-h-[56px] flex-1 rounded-2xl ps-3 ${stacked ? 'items-start gap-2 py-3 pe-3' : 'flex-row items-center gap-3 py-2'}`}
        >
          <Pill
            icon={moment?.endSec ? 'cut' : 'bookmark'}
            tint={obstacle ? 'muted' : 'mark'}
            label={place}
          />
          <View className={stacked ? 'self-stretch' : 'flex-1'}>
            <AppText tone={note ? 'ink' : 'secondary'} numberOfLines={lines}>
              {kind && (
                <AppText variant="strong" tone="primary">
                  {note ? `${kind}: ` : kind}
                </AppText>
              )}
              {note || (kind ? '' : words.noNote)}
            </AppText>
            {aside && (
              <AppText variant="caption" tone="secondary">
                {aside}
              </AppText>
            )}
          </View>
        </Touchable>
        <View className={`flex-row items-center ${stacked ? 'absolute end-0 top-[5px]' : ''}`}>
          {moment && page && (
            <Touchable
              testID={named('bookmark-page')}
              aria-label={[words.openPage(pageLabel), bookObstacle].filter(Boolean).join('، ')}
              disabled={bookObstacle !== undefined}
              onPress={openPage}
              className="min-h-[44px] justify-center ps-2"
            >
              <Pill tint={bookObstacle ? 'muted' : 'primary'} label={shortPage} />
            </Touchable>
          )}
          <IconButton
            testID={named('bookmark-edit')}
            icon="pen"
            size={13}
            tone="secondary"
            label={words.edit(place)}
            onPress={() => edit(bookmark.id)}
          />
        </View>
      </View>
      {page?.area && lines === undefined && !bookObstacle && (
        <Touchable aria-label={words.openPage(pageLabel)} onPress={openPage} className="px-3 pb-3">
          <MarkedLines mark={bookmark} />
        </Touchable>
      )}
      {moment && !bookmark.momentIsEarlier && (
        <SpokenThere moment={moment} withoutPage={Boolean(page)} className="-mt-1 px-3 pb-2.5" />
      )}
    </Card>
  );
}

/** Why the lesson or the book cannot be opened now, if it cannot. */
function useObstacles({ lessonId, bookId }: Mark) {
  const catalog = useCatalog();
  const offline = (canOpen: boolean) => (canOpen ? undefined : strings.requiresConnection);
  const lesson = offline(useCanOpen(lessonId ?? ''));
  const book = offline(useCanOpen(bookId ?? ''));
  return {
    lessonObstacle: catalog && !catalog.lesson(lessonId ?? '') ? words.lessonGone : lesson,
    bookObstacle: catalog && !catalog.book(bookId ?? '') ? words.bookGone : book,
  };
}
