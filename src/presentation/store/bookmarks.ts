import type { Services } from '@/domain/services';

export const bookmarkSources = ({ records }: Services) => ({ bookmarks: records.bookmarks });
