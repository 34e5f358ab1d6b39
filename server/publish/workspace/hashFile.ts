import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

/** The first 128 bits of the file's SHA-256, in hex. */
export async function hashFile(file: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file, { highWaterMark: 1 << 18 })) hash.update(chunk);
  return hash.digest('hex').slice(0, 32);
}
