import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface OutgoingDocument {
  /** With its extension. It may hold any text: the device makes a file name of it. */
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

export interface PickedDocument {
  sizeBytes: number;
  text(): Promise<string>;
}

/** Files that leave the app or come into it. Each call rejects where the device fails. */
export interface Documents {
  /** To a folder that the learner picks, or to the browser's downloads. */
  save(document: OutgoingDocument): Promise<'saved' | 'cancelled'>;
  /** A browser with no share sheet saves it instead. Phones do not tell of a cancelled share. */
  share(document: OutgoingDocument): Promise<'shared' | 'saved' | 'cancelled'>;
  /** A browser with no share sheet copies it instead. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  /** Undefined where the learner picked none. */
  pick(): Promise<PickedDocument | undefined>;
  /** Deletes the copies that sharing and picking left in the app's cache. */
  clearTemporary(): Promise<void>;
}

// What a file system or a URI reads as its own, and marks that would disguise the extension.
const NOT_IN_A_NAME = /[\p{Cc}\p{Cs}/\\:*?"<>|%#\u202A-\u202E\u2066-\u2069]/gu;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;
/** File systems allow 255. */
const STEM_BYTES = 200;

/** A name that every file system takes as one plain file. `copy` numbers it, from 2. */
export function fileNameOf(name: string, copy = 1): string {
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  const words = name
    .slice(0, name.length - extension.length)
    .replace(NOT_IN_A_NAME, ' ')
    .replace(/\s+/g, ' ');
  const encoder = new TextEncoder();
  let stem = '';
  for (const character of splitGraphemes(words)) {
    if (encoder.encode(stem + character).length > STEM_BYTES) break;
    stem += character;
  }
  stem = stem.replace(/^[ .]+|[ .]+$/g, '') || 'durus';
  return `${stem}${copy > 1 ? ` (${copy})` : ''}${extension}`;
}
