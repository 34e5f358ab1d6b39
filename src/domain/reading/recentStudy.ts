import { z } from 'zod';

/** Fewer pages than this are a glance, which must not cost the learner a backup's place. */
const STUDY_PAGES = 3;

/** When each of the last few pages was read, oldest first. */
export const recentStudySchema = z.array(z.iso.datetime());

type RecentStudy = z.infer<typeof recentStudySchema>;

export function withPagesRead(recent: RecentStudy = [], stamp: string, count: number): RecentStudy {
  return [...recent, ...Array<string>(count).fill(stamp)].slice(-STUDY_PAGES);
}

export function hasReadSince({ recentStudy = [] }: { recentStudy?: RecentStudy }, stamp: string) {
  return recentStudy.filter((at) => Date.parse(at) > Date.parse(stamp)).length >= STUDY_PAGES;
}
