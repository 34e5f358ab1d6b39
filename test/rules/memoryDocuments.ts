import type { Documents, OutgoingDocument } from '@/domain/backup/documents';

/** The learner's files, outside the app. */
export class MemoryDocuments implements Documents {
  readonly saved: OutgoingDocument[] = [];
  readonly shared: OutgoingDocument[] = [];
  /** The text of the file that the learner picks next. Undefined is a cancelled picker. */
  picked?: string;

  async save(document: OutgoingDocument) {
    this.saved.push(document);
    return 'saved' as const;
  }

  async share(document: OutgoingDocument) {
    this.shared.push(document);
    return 'shared' as const;
  }

  async pick() {
    const text = this.picked;
    if (text === undefined) return undefined;
    return { sizeBytes: Buffer.byteLength(text), text: async () => text };
  }

  async clearTemporary() {
    this.shared.length = 0;
  }
}
