import type { Catalog } from '@/domain/catalog/catalog';

import { useAppSelector } from './useAppSelector';

/** Undefined until the first sync. `CatalogGate` draws that state. */
export function useCatalog(): Catalog | undefined {
  return useAppSelector((state) => state.catalog.catalog);
}
