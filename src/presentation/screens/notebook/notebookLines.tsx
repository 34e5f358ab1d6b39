import type { Mark } from '@/domain/bookmarks/mark';
import type { NotebookGroup } from '@/domain/notebook/arrange';

import { BookmarkRow } from '../../components/bookmarks/BookmarkRow';
import { AppText } from '../../components/common/display/AppText';
import { SectionTitle } from '../../components/common/display/SectionTitle';

type Line = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'group'; group: NotebookGroup }
  | { type: 'bookmark'; bookmark: Mark }
);

/** The groups as one list, under their headings. */
export function notebookLines(groups: NotebookGroup[]): Line[] {
  return groups.flatMap((group, i): Line[] => [
    ...(groups[i - 1]?.heading === group.heading
      ? []
      : [{ type: 'heading', key: `heading/${group.id}`, title: group.heading } as const]),
    { type: 'group', key: `group/${group.id}`, group },
    ...group.marks.map((bookmark): Line => ({ type: 'bookmark', key: bookmark.id, bookmark })),
  ]);
}

export function renderNotebookLine({ item }: { item: Line }) {
  if (item.type === 'bookmark') return <BookmarkRow bookmark={item.bookmark} />;
  if (item.type === 'heading') return <SectionTitle title={item.title} />;
  const { title, section } = item.group;
  return (
    <AppText role="heading" aria-level={3} variant="label" tone="primary" className="pb-2 pt-1">
      {title}
      {section && <AppText variant="caption" tone="secondary">{` · ${section}`}</AppText>}
    </AppText>
  );
}
