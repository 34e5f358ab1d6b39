import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import type { Leaf } from './layout';

interface OutlineItem {
  ref: string;
  entries: Record<string, unknown>;
  children: OutlineItem[];
}

/** Gives each item the links to its parent, siblings and children, and lists them all. */
function link(item: OutlineItem): OutlineItem[] {
  const { ref, entries, children } = item;
  if (children.length === 0) return [item];
  children.forEach((child, index) =>
    Object.assign(child.entries, {
      '/Parent': ref,
      '/Prev': children[index - 1]?.ref,
      '/Next': children[index + 1]?.ref,
    }),
  );
  const below = children.flatMap(link);
  Object.assign(entries, {
    '/First': children[0].ref,
    '/Last': children.at(-1)?.ref,
    '/Count': below.length,
  });
  return [item, ...below];
}

/** Adds the outline and page labels, and drops the dates: a book's id comes from its bytes. */
export function addNavigation(plain: string, leaves: Leaf[], target: string): void {
  const dump = ['--json', '--json-key=pages', '--json-key=qpdf', plain];
  const { pages, qpdf } = JSON.parse(
    execFileSync('qpdf', dump, { maxBuffer: Infinity }).toString(),
  );
  const [header, objects] = qpdf;
  let lastId: number = header.maxobjectid;
  const create = (entries: OutlineItem['entries']): OutlineItem => ({
    ref: `${++lastId} 0 R`,
    entries,
    children: [],
  });

  const outline = create({});
  const open = [outline];
  leaves.forEach(({ chapter }, index) => {
    if (!chapter) return;
    const item = create({ '/Title': `u:${chapter.title}`, '/Dest': [pages[index].object, '/Fit'] });
    open[chapter.depth].children.push(item);
    open[chapter.depth + 1] = item;
  });

  const lettered = leaves.filter(({ letter }) => letter);
  const labels = lettered.flatMap(({ letter }, index) => [index, { '/P': `u:${letter}` }]);
  const { '/Root': root, '/Info': info } = objects.trailer.value;
  const changes = {
    ...Object.fromEntries(
      link(outline).map(({ ref, entries }) => [`obj:${ref}`, { value: entries }]),
    ),
    [`obj:${info}`]: { value: { '/Title': objects[`obj:${info}`].value['/Title'] } },
    [`obj:${root}`]: {
      value: {
        ...objects[`obj:${root}`].value,
        '/Outlines': outline.ref,
        '/PageLabels': { '/Nums': [...labels, lettered.length, { '/S': '/D' }] },
        '/ViewerPreferences': { '/Direction': '/R2L' },
      },
    },
  };
  const update = `${plain}.json`;
  writeFileSync(update, JSON.stringify({ qpdf: [header, changes] }));
  execFileSync('qpdf', [
    plain,
    `--update-from-json=${update}`,
    '--object-streams=generate',
    '--static-id',
    target,
  ]);
}
