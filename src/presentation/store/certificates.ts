import type { Services } from '@/domain/services';

export const certificateSources = ({ records }: Services) => ({
  certificates: records.certificates,
});
