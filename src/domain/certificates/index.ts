import type { Foundation } from '../foundation';

export type CertificateDevices = object;

export function createCertificateServices(deps: Foundation & CertificateDevices) {
  return {};
}

export type CertificateServices = ReturnType<typeof createCertificateServices>;
