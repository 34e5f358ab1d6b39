import type { Services } from '@/domain/services';

export const downloadSources = ({ records }: Services) => ({ downloads: records.downloads });
