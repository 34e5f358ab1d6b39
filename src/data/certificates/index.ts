import type { CertificateDevices } from '@/domain/certificates';

import { certificatePress } from './press';

export function createCertificateDevices(): CertificateDevices {
  return { certificatePress };
}
