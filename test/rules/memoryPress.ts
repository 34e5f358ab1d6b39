import type { CertificatePress } from '@/domain/certificates/certificateService';

/** Prints a certificate as its lines of text. */
export const memoryPress: CertificatePress = {
  loadFont: async () => undefined,
  print: async (lines) => ({
    content: Buffer.from(lines.map(({ text }) => text).join('\n')),
    mimeType: 'text/plain',
    extension: 'txt',
  }),
};
