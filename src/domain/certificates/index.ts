import type { Documents } from '../backup/documents';
import type { Foundation } from '../foundation';
import { CertificateService, type CertificatePress } from './certificateService';

export interface CertificateDevices {
  certificatePress: CertificatePress;
}

export function createCertificateServices(
  deps: Foundation & CertificateDevices & { documents: Documents },
) {
  return { certificates: new CertificateService(deps) };
}
