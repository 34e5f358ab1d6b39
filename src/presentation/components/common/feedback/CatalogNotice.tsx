import { strings } from '@/core/strings';

import { useAppSelector } from '../../../hooks/useAppSelector';
import { useCatalog } from '../../../hooks/useCatalog';
import { Notice } from './Notice';

/** Says that the server is out of reach, and that the catalog is only the sample. */
export function CatalogNotice() {
  const online = useAppSelector((state) => state.connection.online);
  const isSample = useCatalog()?.isSample;
  return (
    <>
      {!online && <Notice icon="wifi" tint="mark" message={strings.catalog.offline} />}
      {isSample && <Notice message={strings.catalog.sample} />}
    </>
  );
}
