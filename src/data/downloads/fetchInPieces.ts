import { MediaError } from '@/domain/downloads/ports';

const PIECE_BYTES = 4 * 1024 * 1024;
/** `fetch` itself waits for ever on a connection that has gone silent. */
const SILENCE_LIMIT_MS = 60_000;

/** A reply's body in pieces of a few megabytes, so that a large file is never whole in memory. */
export async function* fetchInPieces(
  url: string,
  { signal, onBytes }: { signal: AbortSignal; onBytes(received: number): void },
): AsyncGenerator<Blob> {
  const request = new AbortController();
  signal.addEventListener('abort', () => request.abort());

  async function fromNetwork<T>(pending: Promise<T>): Promise<T> {
    const silence = setTimeout(() => request.abort(), SILENCE_LIMIT_MS);
    try {
      return await pending;
    } catch (error) {
      throw new MediaError('connection', error);
    } finally {
      clearTimeout(silence);
    }
  }

  try {
    if (signal.aborted) request.abort();
    // The browser's own cache would hold a second copy.
    const reply = await fromNetwork(fetch(url, { signal: request.signal, cache: 'no-store' }));
    if (!reply.ok || !reply.body) throw new MediaError('server', reply.status);
    const type = reply.headers.get('content-type') ?? '';
    const reader = reply.body.getReader();
    const chunks: BlobPart[] = [];
    let received = 0;
    let yielded = 0;
    for (;;) {
      const { done, value } = await fromNetwork(reader.read());
      if (value) {
        chunks.push(value);
        onBytes((received += value.length));
      }
      if (!done && received - yielded < PIECE_BYTES) continue;
      yield new Blob(chunks.splice(0), { type });
      yielded = received;
      if (done) return;
    }
  } finally {
    request.abort();
  }
}
