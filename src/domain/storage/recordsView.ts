/**
 * A collection as screens see it. Each change makes a new view over the same map, so selectors
 * notice it and a save costs the same however many records there are. Read it; do not keep it.
 */
export class RecordsView<T> {
  constructor(
    private readonly records: ReadonlyMap<string, T>,
    readonly loaded: boolean,
  ) {}

  get size(): number {
    return this.records.size;
  }

  get(id: string): T | undefined {
    return this.records.get(id);
  }

  values(): T[] {
    return [...this.records.values()];
  }
}
