import type { Services } from '@/domain/services';

export const foundationSources = ({ catalog, connection, storage, records }: Services) => ({
  catalog: catalog.state,
  connection: connection.state,
  storage: storage.health,
  settings: records.settings,
  progress: records.progress,
  days: records.days,
});
