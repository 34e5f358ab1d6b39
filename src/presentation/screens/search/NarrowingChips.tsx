import { memo } from 'react';
import { shallowEqual } from 'react-redux';

import { strings } from '@/core/strings';
import type { Section } from '@/domain/catalog/schema';
import type { KindFilter, Narrowing } from '@/domain/search/grouping';

import { Chips } from '../../components/common/controls/Chips';

const words = strings.search;
const KINDS = (['all', 'notes', 'books', 'lessons', 'terms'] as const).map((name) => ({
  value: name === 'all' ? undefined : name,
  label: words.kinds[name],
  testID: `search-kind-${name}`,
}));

interface Props extends Narrowing {
  onChange(change: (narrowing: Narrowing) => Narrowing): void;
}

export const KindChips = memo(function KindChips({ kind, onChange }: Props) {
  return (
    <Chips<KindFilter | undefined>
      label={words.byKind}
      options={KINDS}
      value={kind}
      onChange={(chosen) => onChange((narrowing) => ({ ...narrowing, kind: chosen }))}
    />
  );
});

/** Only where there is a choice to make or to undo. */
export const SeriesChips = memo(
  function SeriesChips({ series, sectionId, onChange }: Props & { series: Section[] }) {
    if (series.length < 2 && sectionId === undefined) return null;
    return (
      <Chips<string | undefined>
        quiet
        label={words.bySeries}
        options={[
          { value: undefined, label: words.allSeries },
          ...series.map(({ id, title }) => ({
            value: id,
            label: title,
            testID: `search-series-${id}`,
          })),
        ]}
        value={sectionId}
        onChange={(chosen) => onChange((narrowing) => ({ ...narrowing, sectionId: chosen }))}
      />
    );
  },
  (shown, next) => shown.sectionId === next.sectionId && shallowEqual(shown.series, next.series),
);
