import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import { pagePicturePath, type Box } from '@/domain/reading/bookFiles';
import { excerptWindows } from '@/domain/reading/excerpt';
import { USUAL_ASPECT } from '@/domain/reading/leaves';

import { useLayout, useOutline } from '../../hooks/reader/useBookFiles';
import { useNightPage } from '../../hooks/reader/useNightPage';
import { useAppSelector } from '../../hooks/useAppSelector';
import { Notice } from '../common/feedback/Notice';
import { Highlight } from './Highlight';
import { NightShade } from './NightShade';
import { PagePicture } from './PagePicture';
import { PageWindow } from './PageWindow';

interface Props {
  /** The copy that is read. */
  book: Book;
  page: number;
  /** Their whole lines are shown. */
  boxes: readonly Box[];
  /** Those to tint: by default, `boxes`. */
  marked?: readonly Box[];
  /** As it is printed, with no frame, whatever the theme. */
  plain?: boolean;
  onDrawn?(): void;
}

/** A picture of some lines of a page, as wide as its parent. */
export function PageLines({ book, page, boxes, marked = boxes, plain, onDrawn }: Props) {
  const night = useNightPage().night && !plain;
  const aspect = useOutline(book).data?.aspects[page - 1] ?? USUAL_ASPECT;
  const layout = useLayout(book).data?.pages[page - 1];
  const online = useAppSelector((state) => state.connection.online);
  const path = pagePicturePath(book, page);
  const attempt = `${path} ${online}`;
  const [failed, setFailed] = useState<string>();
  if (failed === attempt) return <Notice icon="image" message={strings.reader.linesMissing} />;

  return (
    <View
      role="img"
      accessible
      aria-label={strings.reader.linesPicture}
      testID="page-lines"
      className={plain ? '' : 'overflow-hidden rounded-lg border border-border'}
    >
      <NightShade night={night}>
        {excerptWindows(boxes, layout).map((window, half) => (
          <PageWindow
            key={half}
            window={window}
            style={{ width: '100%', aspectRatio: (window.width * aspect) / window.height }}
          >
            <PagePicture
              key={path}
              path={path}
              onLoad={onDrawn}
              onError={() => setFailed(attempt)}
            />
            <Highlight kind="mark" boxes={marked} night={night} />
          </PageWindow>
        ))}
      </NightShade>
    </View>
  );
}
