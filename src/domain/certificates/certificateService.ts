import { strings } from '@/core/strings';

import { localDate } from '../activity/dates';
import type { Documents } from '../backup/documents';
import type { Foundation } from '../foundation';
import { trackProgress } from '../progress/rules';
import { checkName, type NameProblem } from './name';
import { certificateText, type TextLine } from './page';
import type { Certificate } from './record';
import { trackOf } from './trackOf';

export interface CertificatePress {
  /** Makes `FONT_FAMILY` available. Where it cannot, the system's font stands in. */
  loadFont(): Promise<void>;
  /** Draws the text over the artwork, as a file. */
  print(text: TextLine[]): Promise<{ content: Uint8Array; mimeType: string; extension: string }>;
  /** Deletes any file that a print cut short left behind. */
  discardLeftovers?(): Promise<void>;
}

type Deps = Pick<Foundation, 'records' | 'storage' | 'catalog' | 'clock' | 'newId'> & {
  certificatePress: CertificatePress;
  documents: Documents;
};

export class CertificateService {
  constructor(private readonly deps: Deps) {
    // The system empties its cache by itself in the end, so a failure here is not reported.
    deps.storage.erasing.subscribe(
      () => void deps.certificatePress.discardLeftovers?.().catch(() => undefined),
    );
  }

  /** Issuing the very same certificate again gives the one that exists. */
  issue(trackId: string, typedName: string): Certificate | { problem: NameProblem | 'unfinished' } {
    const { records, clock, newId } = this.deps;
    const { catalog } = this.deps.catalog.state.get();
    const track = catalog?.track(trackId);
    if (!catalog || !track) return { problem: 'unfinished' };
    const lessons = catalog.lessonsOfTrack(trackId);
    const progress = records.progress.get();
    if (trackProgress(lessons, progress).percent < 100) return { problem: 'unfinished' };
    const checked = checkName(typedName);
    if ('problem' in checked) return checked;

    const issuedAt = new Date(clock.now()).toISOString();
    const finishes = lessons.map(({ id }) => progress.get(id)?.completedAt ?? issuedAt);
    const wording = {
      trackTitle: track.title,
      name: checked.name,
      completedOn: localDate(finishes.sort().at(-1) ?? issuedAt),
      totalSec: lessons.reduce((sum, { durationSec }) => sum + durationSec, 0),
    };
    const fields = Object.keys(wording) as (keyof typeof wording)[];
    const same = (other: Certificate) =>
      trackOf(other, catalog) === track && fields.every((field) => other[field] === wording[field]);
    const existing = records.certificates.get().values().find(same);
    if (existing) return existing;

    const id = newId();
    const number = [
      `T${catalog.tracks.indexOf(track) + 1}`,
      localDate(issuedAt).replaceAll('-', ''),
      id.slice(-4).toUpperCase(),
    ].join('-');
    const lessonIds = lessons.map((lesson) => lesson.id);
    const certificate = { id, trackId, lessonIds, ...wording, issuedAt, number, filePath: null };
    void records.certificates.put(id, certificate);
    return certificate;
  }

  /** Returns the way to undo it. */
  remove(certificate: Certificate): () => void {
    const { certificates } = this.deps.records;
    void certificates.remove(certificate.id);
    return () => void certificates.put(certificate.id, certificate);
  }

  async save(certificate: Certificate) {
    return this.deps.documents.save(await this.fileOf(certificate));
  }

  async share(certificate: Certificate) {
    return this.deps.documents.share(await this.fileOf(certificate));
  }

  private async fileOf(certificate: Certificate) {
    const { extension, ...file } = await this.deps.certificatePress.print(
      certificateText(certificate),
    );
    return { ...file, name: `${strings.certificate.fileName(certificate.number)}.${extension}` };
  }
}
