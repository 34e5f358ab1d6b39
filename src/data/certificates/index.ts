import type { CertificateDevices } from '@/domain/certificates';

export function createCertificateDevices(): CertificateDevices {
  return {};
}
