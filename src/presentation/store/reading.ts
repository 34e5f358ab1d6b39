import type { Services } from '@/domain/services';

export const readingSources = ({ records }: Services) => ({ reading: records.reading });
