import { open } from 'node:fs/promises';

const HEAD_BYTES = 8192;
/** A recorder that cannot go back to its header leaves about 2 or 4 GB there. */
const PLACEHOLDERS = [2 ** 31, 2 ** 32];
const PLACEHOLDER_REACH = 2 ** 24;

const bytes = (hex: string) => Buffer.from(hex, 'hex');
const ASF_FILE_PROPERTIES = bytes('a1dcab8c47a9cf118ee400c00c205365');
const MATROSKA_SEGMENT = bytes('18538067');

function matroskaSize(head: Buffer): number {
  const at = head.indexOf(MATROSKA_SEGMENT) + MATROSKA_SEGMENT.length;
  // The leading zeros give the number's width; all ones after them mean that it is unknown.
  const width = Math.clz32(head.readUInt8(at)) - 23;
  const mask = (1n << BigInt(7 * width)) - 1n;
  const size = BigInt(`0x${head.toString('hex', at, at + width)}`) & mask;
  return size === mask ? 0 : at + width + Number(size);
}

function after(head: Buffer, mark: Buffer | string, read: (at: number) => bigint): number {
  const at = head.indexOf(mark);
  return at < 0 || at > HEAD_BYTES - 64 ? 0 : Number(read(at));
}

/** By a container's first four bytes, the size that its header gives the file. */
const SIZE_READERS: Record<string, (head: Buffer) => number> = {
  RIFF: (head) => head.readUInt32LE(4),
  RF64: (head) => Number(head.readBigInt64LE(20)),
  riff: (head) => Number(head.readBigInt64LE(16)),
  FORM: (head) => head.readUInt32BE(4),
  caff: (head) => after(head, 'data', (at) => head.readBigInt64BE(at + 4)),
  '\x30\x26\xb2\x75': (head) =>
    after(head, ASF_FILE_PROPERTIES, (at) => head.readBigInt64LE(at + 40)),
  '\x1a\x45\xdf\xa3': matroskaSize,
};

/**
 * How much of a WAV, AVI, AIFF, CAF, WMA or WebM is there, or 1 if its header does not say.
 * For most of these ffprobe gives the length of what is left, and so hides a cut.
 */
export async function sharePresent(file: string): Promise<number> {
  const head = Buffer.alloc(HEAD_BYTES);
  const handle = await open(file);
  const [{ size }] = await Promise.all([handle.stat(), handle.read(head)]).finally(() =>
    handle.close(),
  );
  const stated = SIZE_READERS[head.toString('latin1', 0, 4)]?.(head) ?? 0;
  const isPlaceholder =
    stated > Number.MAX_SAFE_INTEGER ||
    PLACEHOLDERS.some((placeholder) => Math.abs(stated - placeholder) <= PLACEHOLDER_REACH);
  return stated > size && !isPlaceholder ? size / stated : 1;
}
