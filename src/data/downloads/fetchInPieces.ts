import { MediaError, type FetchOptions } from '@/domain/downloads/ports';

const PIECE_BYTES = 4 * 1024 * 1024;
/** `fetch` itself waits for ever on a connection that has gone silent. */
const SILENCE_LIMIT_MS = 60_000;

/**
 * A file in pieces of a few megabytes, so that a large one is never whole in memory. It starts
 * after `heldBytes`, unless the server sends all of it.
 */
export async function* fetchInPieces(
  url: string,
  heldBytes: number,
  { signal, onBytes }: FetchOptions,
): AsyncGenerator<{ offset: number; piece: Blob }> {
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
    const headers = heldBytes > 0 ? { range: `bytes=${heldBytes}-` } : undefined;
    // The browser's own cache would hold a second copy.
    const reply = await fromNetwork(
      fetch(url, { headers, signal: request.signal, cache: 'no-store' }),
    );
    if (!reply.ok || !reply.body) throw new MediaError('server', reply.status);
    const type = reply.headers.get('content-type') ?? '';
    const reader = reply.body.getReader();
    const chunks: BlobPart[] = [];
    let offset = reply.status === 206 ? heldBytes : 0;
    let received = offset;
    const takePiece = () => {
      const taken = { offset, piece: new Blob(chunks.splice(0), { type }) };
      offset = received;
      return taken;
    };
    try {
      for (;;) {
        const { done, value } = await fromNetwork(reader.read());
        if (done) break;
        chunks.push(value);
        onBytes((received += value.length));
        if (received - offset >= PIECE_BYTES) yield takePiece();
      }
    } catch (error) {
      // What arrived before the cut need not be fetched again.
      if (chunks.length > 0) yield takePiece();
      throw error;
    }
    yield takePiece();
  } finally {
    request.abort();
  }
}
