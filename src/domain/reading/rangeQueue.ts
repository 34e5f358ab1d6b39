const PIECE_BYTES = 32_768;
// What a page picture may find ahead of it on the link. A browser has six connections to a host.
const MOST_BYTES_IN_FLIGHT = 2 * PIECE_BYTES;
const MOST_REQUESTS = 4;

export type ReadRange = (begin: number, end: number) => Promise<Uint8Array>;

interface Piece {
  bytes: number;
  fetch(): Promise<void>;
}

/** Fetches parts of PDFs only while no page picture is on its way, the latest part first. */
export class RangeQueue {
  private readonly waiting: Piece[] = [];
  private readonly inFlight = new Set<Piece>();
  private readonly pictures = new Set<object>();

  /** Holds back the ranges until the function that it returns is called. */
  pauseReads(): () => void {
    const picture = {};
    this.pictures.add(picture);
    return () => {
      this.pictures.delete(picture);
      this.advance();
    };
  }

  /** Resolves once no picture is on its way. */
  async clear(): Promise<void> {
    await this.enqueue([{ bytes: 0, read: async () => new Uint8Array() }]);
  }

  async read(read: ReadRange, begin: number, end: number): Promise<Uint8Array> {
    const parts = [];
    for (let from = begin; from < end; from += PIECE_BYTES) {
      const to = Math.min(end, from + PIECE_BYTES);
      parts.push({ bytes: to - from, read: () => read(from, to) });
    }
    const whole = new Uint8Array(end - begin);
    (await this.enqueue(parts)).forEach((part, index) => whole.set(part, index * PIECE_BYTES));
    return whole;
  }

  private enqueue(parts: { bytes: number; read(): Promise<Uint8Array> }[]) {
    const results = parts.map(
      ({ bytes, read }) =>
        new Promise<Uint8Array>((resolve, reject) => {
          this.waiting.push({ bytes, fetch: () => read().then(resolve, reject) });
        }),
    );
    this.advance();
    return Promise.all(results);
  }

  private advance(): void {
    while (this.pictures.size === 0 && this.inFlight.size < MOST_REQUESTS) {
      const piece = this.waiting.at(-1);
      const bytesInFlight = [...this.inFlight].reduce((sum, { bytes }) => sum + bytes, 0);
      if (!piece || bytesInFlight + piece.bytes > MOST_BYTES_IN_FLIGHT) return;
      this.waiting.pop();
      this.inFlight.add(piece);
      void piece.fetch().then(() => {
        this.inFlight.delete(piece);
        this.advance();
      });
    }
  }
}
