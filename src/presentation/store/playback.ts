import type { Services } from '@/domain/services';

export const playbackSources = ({ records }: Services) => ({ listening: records.listening });
