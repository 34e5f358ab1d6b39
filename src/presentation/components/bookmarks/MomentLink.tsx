import { useState } from 'react';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import { anchorOf } from '@/domain/bookmarks/anchor';
import type { Bookmark } from '@/domain/bookmarks/record';
import type { Moment } from '@/domain/moment';

import { useCatalog } from '../../hooks/useCatalog';
import { Notice } from '../common/feedback/Notice';

const words = strings.bookmarks.sheet;

interface Props {
  bookmark: Bookmark;
  offered?: Moment;
  onChange(moment: Moment | undefined): void;
}

/** Joins a page's bookmark to a moment of a lesson, or parts them. A parted one is offered again. */
export function MomentLink({ bookmark, offered, onChange }: Props) {
  const catalog = useCatalog();
  const [parted, setParted] = useState<Moment>();
  const linked = anchorOf(bookmark).moment;
  const moment = linked ?? parted ?? offered;
  if (!moment) return null;
  const lesson = catalog?.lesson(moment.lessonId)?.title ?? bookmark.titles.lesson;

  function toggle() {
    setParted(linked);
    onChange(linked ? undefined : moment);
  }

  return (
    <Notice
      icon={linked ? 'link' : 'headphones'}
      tint={linked ? 'muted' : 'primary'}
      message={(linked ? words.linked : words.offer)(
        lesson ?? strings.bookmarks.untitled,
        formatClock(moment.timeSec),
      )}
      action={{
        label: linked ? words.unlink : words.link,
        testID: linked ? 'bookmark-unlink' : 'bookmark-link',
        onPress: toggle,
      }}
    />
  );
}
