import { isUtf8 } from 'node:buffer';

import { Platform } from 'react-native';

import { FakeMedia } from '../../support/fakeMedia';
import { phone } from '../phone';

/** Files by URI. A folder is a key whose value is null. */
export const phoneFiles = new Map<string, Buffer | null>();
const writtenAt = new WeakMap<Buffer, number>();
const DOCUMENTS = 'file:///app/documents';
const CACHE = 'file:///app/cache';

function reset() {
  phoneFiles.clear();
  phoneFiles.set(DOCUMENTS, null).set(CACHE, null);
}
reset();
phone.onReset(reset);

let launches = 0;
phone.onKill(() => launches++);

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  path: string;

  constructor(...parts: (string | Entry)[]) {
    this.path = parts
      .map((part) => (typeof part === 'string' ? part.replace(/\/$/, '') : part.path))
      .join('/');
  }

  get name() {
    return this.path.slice(this.path.lastIndexOf('/') + 1);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }

  get exists() {
    return this instanceof File
      ? Boolean(phoneFiles.get(this.path))
      : phoneFiles.get(this.path) === null;
  }

  delete() {
    if (!this.exists) throw new Error(`Nothing at ${this.path}`);
    if (this instanceof File) return void phoneFiles.delete(this.path);
    for (const uri of [...phoneFiles.keys()]) {
      if (uri === this.path || uri.startsWith(`${this.path}/`)) phoneFiles.delete(uri);
    }
  }
}

export class File extends Entry {
  static createDownloadTask(...args: ConstructorParameters<typeof DownloadTask>) {
    return new DownloadTask(...args);
  }

  get lastModified() {
    return writtenAt.get(phoneFiles.get(this.path)) ?? null;
  }

  get uri() {
    return this.path;
  }

  get size() {
    return phoneFiles.get(this.path)?.length ?? 0;
  }

  write(content: string | Uint8Array) {
    if (!phoneFiles.has(parentOf(this.path))) throw new Error(`No folder for ${this.path}`);
    if (content.length > (Paths.availableDiskSpace ?? Infinity))
      throw new Error('No space left on device');
    phoneFiles.set(this.path, Buffer.from(content));
    writtenAt.set(this.content(), Date.now());
  }

  async text() {
    if (Platform.OS === 'ios' && !isUtf8(this.content())) throw new Error('Unknown text encoding');
    return this.content().toString();
  }

  async base64() {
    return this.content().toString('base64');
  }

  async bytes() {
    return new Uint8Array(this.content());
  }

  copySync(destination: File | Directory, { overwrite = false } = {}) {
    const target = destination instanceof File ? destination : new File(destination, this.name);
    if (target.exists && !overwrite) throw new Error(`${target.path} already exists`);
    if (!phoneFiles.has(parentOf(target.path))) throw new Error(`No folder for ${target.path}`);
    phoneFiles.set(target.path, Buffer.from(this.content()));
    writtenAt.set(target.content(), Date.now());
    return target;
  }

  moveSync(destination: File | Directory, options?: { overwrite?: boolean }) {
    const { path } = this.copySync(destination, options);
    this.delete();
    this.path = path;
  }

  async copy(...args: Parameters<File['copySync']>) {
    await Promise.resolve();
    this.copySync(...args);
  }

  async move(...args: Parameters<File['moveSync']>) {
    await Promise.resolve();
    this.moveSync(...args);
  }

  private content() {
    const content = phoneFiles.get(this.path);
    if (!content) throw new Error(`No file at ${this.path}`);
    return content;
  }
}

/** `expo-file-system/legacy`. A call made by a process that has since been killed never comes back. */
export const legacy = {
  async writeAsStringAsync(uri: string, content: string) {
    const caller = launches;
    await Promise.resolve();
    if (caller !== launches) await new Promise(() => {});
    if (!phoneFiles.has(parentOf(uri))) throw new Error(`No folder for ${uri}`);
    phoneFiles.set(uri, Buffer.from(content));
  },
};

export class Directory extends Entry {
  /** What the learner picks, or how the picker fails. Undefined is a cancel, which rejects too. */
  static picked: string | Error | undefined;

  static async pickDirectoryAsync() {
    const subject = Platform.OS === 'ios' ? 'File picking' : 'The file picker';
    if (!Directory.picked) throw new Error(`${subject} was cancelled by the user`);
    if (Directory.picked instanceof Error) throw Directory.picked;
    phoneFiles.set(Directory.picked, null);
    return new Directory(Directory.picked);
  }

  get uri() {
    return `${this.path}/`;
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists`);
    const parent = new Directory(parentOf(this.path));
    if (!parent.exists && !intermediates) throw new Error(`No folder for ${this.path}`);
    if (!parent.exists) parent.create({ intermediates });
    phoneFiles.set(this.path, null);
  }

  createFile(name: string, _mimeType: string | null) {
    const file = new File(this, name);
    if (file.exists) throw new Error(`${file.path} already exists`);
    file.write('');
    return file;
  }

  list() {
    if (!this.exists) throw new Error(`Nothing at ${this.path}`);
    return [...phoneFiles]
      .filter(([uri]) => parentOf(uri) === this.path)
      .map(([uri, content]) => (content ? new File(uri) : new Directory(uri)));
  }
}
phone.onReset(() => (Directory.picked = 'file:///picked'));

export const Paths = {
  document: new Directory(DOCUMENTS),
  cache: new Directory(CACHE),
  availableDiskSpace: 10e9 as number | null,
};
phone.onReset(() => (Paths.availableDiskSpace = 10e9));

/** What downloads reach: `phoneMedia.serve(path, content)`, `.hold(path)`, `.fail(path, how)`. */
export let phoneMedia = new FakeMedia(() => phone.server);
phone.onReset(() => (phoneMedia = new FakeMedia(() => phone.server)));

const never = new Promise<never>(() => {});
let processId = 0;
phone.onKill(() => processId++);

/**
 * Saves any 200 reply, and names another status only in its message.
 * Android writes straight into the destination, and resumes from the offset that it is given.
 * iOS moves the file in when it is complete, and resumes only from what a pause gave. It may
 * wait without a word for a server that it cannot reach.
 */
export class DownloadTask {
  state = 'idle';
  private resumeData?: string;
  private received = 0;
  private onPause?: () => void;

  constructor(
    private readonly url: string,
    private readonly destination: File,
    private readonly options: { sessionType?: string; onProgress?(progress: object): void } = {},
  ) {}

  static fromSavable({ url, fileUri, resumeData }, options) {
    const task = new DownloadTask(url, new File(fileUri), options);
    return Object.assign(task, { resumeData, state: 'paused' });
  }

  downloadAsync() {
    this.expectState('idle');
    return this.run(0);
  }

  async resumeAsync() {
    this.expectState('paused');
    const offset = Number(
      (Platform.OS === 'ios' ? /^opaque:(\d+)$/ : /^(\d+)$/).exec(this.resumeData)?.[1],
    );
    if (Number.isNaN(offset)) throw new Error('Invalid resume data provided');
    return this.run(offset);
  }

  pause() {
    this.expectState('active');
    const opaque = this.received > 0 ? `opaque:${this.received}` : undefined;
    this.resumeData = Platform.OS === 'ios' ? opaque : String(this.received);
    this.onPause();
  }

  savable() {
    this.expectState('paused');
    return { url: this.url, fileUri: this.destination.uri, resumeData: this.resumeData };
  }

  release() {}

  private expectState(state: string) {
    if (this.state !== state) throw new Error(`Not allowed in state "${this.state}"`);
  }

  private async run(offset: number): Promise<File | null> {
    const startedIn = processId;
    let paused = false;
    const dead = () => paused || startedIn !== processId;
    this.state = 'active';
    const file = await new Promise<File | null>((resolve, reject) => {
      this.onPause = () => ((paused = true), resolve(null));
      this.receive(offset, dead).then(resolve, ({ message }) => {
        if (dead()) return;
        this.state = 'error';
        reject(new Error(`Unable to download a file: ${message}`));
      });
    });
    this.state = file ? 'completed' : 'paused';
    return file;
  }

  private async receive(offset: number, dead: () => boolean): Promise<File> {
    let content: Buffer;
    const unreachable = phone.network === 'NONE' || ['drop', 'slow'].includes(phone.server.fault);
    if (unreachable && Platform.OS === 'ios') return never;
    if (unreachable) throw new Error('The connection was lost');
    for await (content of phoneMedia.get(this.url, offset)) {
      if (dead()) return never;
      if (phone.network === 'NONE') throw new Error('The connection was lost');
      if (Platform.OS === 'android') this.destination.write(content);
      this.received = content.length;
      this.options.onProgress?.({ bytesWritten: content.length, totalBytes: -1 });
    }
    if (dead()) return never;
    this.destination.write(content);
    return this.destination;
  }
}
