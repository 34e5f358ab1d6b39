import { memo, type ReactNode } from 'react';

import { strings } from '@/core/strings';
import type { Book } from '@/domain/catalog/schema';
import type { Spreads } from '@/domain/reading/spreads';

import { useLayout } from '../../../hooks/reader/useBookFiles';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { LeafView, type PictureStatus } from './LeafView';
import type { Motion } from './motion';
import { SpreadView } from './SpreadView';

interface Props {
  book: Book;
  spreads: Spreads;
  index: number;
  motion: Motion;
  opensAt: number;
  /** Which of its leaves is the current one. A spread that is not on the stage has none. */
  current: number | undefined;
  /** The stage is laid out, and under no other screen. */
  inView: boolean;
  fetchesAhead: boolean;
  overlayOf(page: number): ReactNode;
  onStatus(status: PictureStatus): void;
}

/** A turn renders only the spread that it leaves and the one that it reaches. */
export const SpreadPages = memo(function SpreadPages(props: Props) {
  const { book, spreads, motion, opensAt, current } = props;
  const layout = useLayout(book).data;
  const downloaded = useAppSelector((state) => state.downloads.get(book.id)?.state === 'done');
  const spread = spreads.at(props.index)!;
  const onStage = current !== undefined;
  return (
    <SpreadView {...{ spread, motion, opensAt }} stage={spreads.stage}>
      {spread.leaves.map((leaf, at) => {
        const { page, half } = leaf;
        const standsForPage = onStage && (at === current || page !== spread.leaves[current]?.page);
        return (
          <LeafView
            key={`${page} ${half}`}
            {...{ book, leaf }}
            lightFirst={!downloaded && Boolean(layout?.pages[page - 1]?.light)}
            label={onStage ? strings.library.pageOf(page, book.pages) : undefined}
            ahead={props.fetchesAhead}
            drawnTestID={standsForPage && props.inView ? `page-drawn-${page}` : undefined}
            onStatus={at === current ? props.onStatus : undefined}
          >
            {props.overlayOf(page)}
          </LeafView>
        );
      })}
    </SpreadView>
  );
});
