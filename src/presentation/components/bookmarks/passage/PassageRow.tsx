import { useState } from 'react';

import { formatClock } from '@/core/format/time';
import { strings } from '@/core/strings';
import type { Mark } from '@/domain/bookmarks/mark';
import type { MarkedMoment } from '@/domain/bookmarks/record';

import { useCatalog } from '../../../hooks/useCatalog';
import { IconChip } from '../../common/display/IconChip';
import { Row } from '../../common/layout/Row';
import { PassageSheet } from './PassageSheet';

const words = strings.bookmarks.passage;

/** The note sheet's way into the passage editor. */
export function PassageRow({ mark, moment }: { mark: Mark; moment: MarkedMoment }) {
  const lesson = useCatalog()?.lesson(moment.lessonId);
  const [editing, setEditing] = useState(false);
  const { timeSec, endSec } = moment;
  if (!lesson) return null;
  return (
    <>
      <Row
        testID="passage-edit"
        leading={<IconChip icon="cut" tint="mark" />}
        title={endSec ? words.range(formatClock(timeSec), formatClock(endSec)) : words.make}
        caption={endSec ? words.editHint : words.makeHint}
        onPress={() => setEditing(true)}
      />
      {editing && <PassageSheet mark={mark} lesson={lesson} onClose={() => setEditing(false)} />}
    </>
  );
}
