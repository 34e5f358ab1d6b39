import { useMemo } from 'react';

import type { Certificate } from '@/domain/certificates/record';
import { trackOf } from '@/domain/certificates/trackOf';

import { useAppSelector } from '../useAppSelector';
import { useCatalog } from '../useCatalog';

/** Those earned in a track, whatever its id was then. */
export function useCertificatesOf(trackId: string): Certificate[] {
  const catalog = useCatalog();
  const certificates = useAppSelector((state) => state.certificates);
  return useMemo(() => {
    const isListed = catalog?.track(trackId) !== undefined;
    const trackIdOf = (certificate: Certificate) =>
      isListed ? trackOf(certificate, catalog)?.id : certificate.trackId;
    return certificates.values().filter((certificate) => trackIdOf(certificate) === trackId);
  }, [catalog, certificates, trackId]);
}
