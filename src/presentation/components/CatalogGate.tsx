import type { ReactNode } from 'react';
import { useState } from 'react';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';

import { useAppSelector } from '../hooks/useAppSelector';
import { useCatalog } from '../hooks/useCatalog';
import { useCatalogSync } from '../hooks/useCatalogSync';
import { LoadingView, StateView } from './StateView';

/** Stands in for its content until there is a catalog to show. */
export function CatalogGate({ children }: { children(catalog: Catalog): ReactNode }) {
  const catalog = useCatalog();
  return catalog ? children(catalog) : <FirstSync />;
}

function FirstSync() {
  const online = useAppSelector((state) => state.connection.online);
  const sync = useCatalogSync();
  const [busy, setBusy] = useState(false);
  if (online) return <LoadingView label={strings.catalog.loading} />;
  const retry = () => {
    setBusy(true);
    void sync().finally(() => setBusy(false));
  };
  return (
    <StateView
      icon="wifi"
      title={strings.catalog.connect}
      hint={strings.catalog.connectHint}
      action={{ label: strings.retry, onPress: retry, busy, testID: 'retry' }}
    />
  );
}
