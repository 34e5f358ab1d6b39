import { useAppSelector } from '../useAppSelector';

export function useIsCertified(trackId: string): boolean {
  return useAppSelector(({ certificates }) =>
    certificates.values().some((certificate) => certificate.trackId === trackId),
  );
}
