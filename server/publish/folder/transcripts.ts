import { foldArabic, toWesternDigits } from '@/core/text/fold';

import type { Findings } from '../findings';
import { probeMedia } from '../media/probe';
import { fileNameOf } from '../names/fileName';
import { parseName } from '../names/parseName';
import { withoutBitrate } from '../names/readable';
import type { EarlierPublish } from './earlierPublish';
import type { SourceFile } from './source';

const TRANSCRIPTS_FOLDER = /(?:تفريغ|transcri)[^/]*\/[^/]+$/i;
/** Twice what the fastest speaker fills, after a cover and contents. */
const mostPagesFor = (seconds: number) => 20 + seconds / 30;

async function whyAVolume(pdf: SourceFile, lesson: SourceFile): Promise<string | undefined> {
  if (toWesternDigits(pdf.name) !== toWesternDigits(withoutBitrate(lesson.name))) {
    return 'its number is written differently';
  }
  const { inspectPdf } = await import('../book');
  // A file that cannot be read is reported when it is converted.
  const [book, recording] = await Promise.all([
    inspectPdf(pdf.file).catch(() => undefined),
    probeMedia(lesson.file, 'audio'),
  ]);
  return book && book.pages > mostPagesFor(recording.seconds)
    ? `it has ${book.pages} pages`
    : undefined;
}

/** A numbered PDF that was published as a volume beside this very recording: `1.pdf`, `01_64kb.mp3`. */
export function staysAVolume(
  pdf: SourceFile,
  lesson: SourceFile,
  earlier: EarlierPublish,
): boolean {
  const published = earlier.at('book', pdf);
  if (!published || published.kind === 'transcript' || parseName(pdf.name).title) return false;
  return earlier.at('lesson', lesson) !== undefined;
}

/** A bare number names a lesson's transcript, but also a volume of the section's book. */
export async function checkTranscript(
  pdf: SourceFile,
  lesson: SourceFile,
  { earlier, findings }: { earlier: EarlierPublish; findings: Findings },
): Promise<void> {
  const { number, title } = parseName(pdf.name);
  if (title || TRANSCRIPTS_FOLDER.test(foldArabic(pdf.shown))) return;
  const isPublished = await earlier.isTranscript(pdf);
  if (isPublished && pdf.name === lesson.name) return;
  const doubt = await whyAVolume(pdf, lesson);
  if (!doubt) return;
  const cause =
    `may be a volume, and not the transcript of ${fileNameOf(lesson.shown)}: ${doubt}. ` +
    `Name a volume «الجزء ${number}.pdf», or move a transcript into a folder «تفريغ» here`;
  (isPublished ? findings.notes : findings.problems).push({ file: pdf.shown, cause });
}
