import { useCertificatesOf } from './useCertificatesOf';

export function useIsCertified(trackId: string): boolean {
  return useCertificatesOf(trackId).length > 0;
}
