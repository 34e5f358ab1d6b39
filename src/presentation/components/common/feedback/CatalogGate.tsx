import type { ReactNode } from 'react';
import { useState } from 'react';

import { strings } from '@/core/strings';
import type { Catalog } from '@/domain/catalog/catalog';

import { useAppSelector } from '../../../hooks/useAppSelector';
import { useCatalog } from '../../../hooks/useCatalog';
import { useCatalogSync } from '../../../hooks/useCatalogSync';
import { useFocusedTestID } from '../../../hooks/useFocusedTestID';
import { LoadingView, StateView } from './StateView';

/** Stands in for its content until there is a catalog to show. */
export function CatalogGate({ children }: { children(catalog: Catalog): ReactNode }) {
  const catalog = useCatalog();
  return catalog ? children(catalog) : <FirstSync />;
}

function FirstSync() {
  const online = useAppSelector((state) => state.connection.online);
  return online ? <LoadingView label={strings.catalog.loading} /> : <ConnectView />;
}

export function ConnectView() {
  const sync = useCatalogSync();
  const testID = useFocusedTestID('retry');
  const [busy, setBusy] = useState(false);
  const retry = () => {
    setBusy(true);
    void sync().finally(() => setBusy(false));
  };
  return (
    <StateView
      icon="wifi"
      title={strings.catalog.connect}
      hint={strings.catalog.connectHint}
      action={{ label: strings.retry, onPress: retry, busy, testID }}
    />
  );
}
