import { foldArabic } from '@/core/text/fold';
import type { Book, CatalogReply, PublishedLesson, Term, Video } from '@/domain/catalog/schema';

export const PUBLISHED_AT = '2027-01-01T00:00:00.000Z';
const updatedAt = PUBLISHED_AT;

export function aLesson(id: string, fields: Partial<PublishedLesson> = {}): PublishedLesson {
  return {
    id,
    sectionId: 's1',
    title: `درس ${id}`,
    order: 1,
    durationSec: 600,
    audioUrl: `/media/${id}.mp3`,
    sizeBytes: 2000,
    waveform: Array.from({ length: 200 }, (_, i) => (i % 5) / 4),
    termIds: [],
    updatedAt,
    ...fields,
  };
}

export function aBook(id: string, fields: Partial<Book> = {}): Book {
  return {
    id,
    title: `كتاب ${id}`,
    order: 1,
    kind: 'book',
    pages: 120,
    sizeBytes: 3000,
    pdfUrl: `/media/${id}.pdf`,
    coverUrl: `/media/${id}-cover.webp`,
    pagesUrl: `/media/${id}-pages`,
    outlineUrl: `/media/${id}-outline.json`,
    textUrl: `/media/${id}-text.json`,
    updatedAt,
    ...fields,
  };
}

export function aVideo(id: string, fields: Partial<Video> = {}): Video {
  return {
    id,
    title: `مقطع ${id}`,
    order: 1,
    videoUrl: `/media/${id}.mp4`,
    thumbUrl: `/media/${id}.jpg`,
    durationSec: 30,
    sizeBytes: 1000,
    updatedAt,
    ...fields,
  };
}

export function aTerm(id: string, term: string, definition = `تعريف ${term}`): Term {
  return { id, term, normalized: foldArabic(term), definition, updatedAt };
}

/** Three tracks. The first has l1, l2 (section s1) and l3 (s2); the others l4 and l5. */
export function aCatalog(fields: Partial<CatalogReply> = {}): CatalogReply {
  return {
    catalogId: 'fixture',
    syncedAt: PUBLISHED_AT,
    sample: false,
    tracks: ['العقيدة والتوحيد', 'التزكية والسلوك', 'الحديث والسيرة'].map((title, i) => ({
      id: `t${i + 1}`,
      title,
      order: i + 1,
      description: '',
      updatedAt,
    })),
    sections: [
      { id: 's1', trackId: 't1', title: 'كتاب التوكل', order: 1, updatedAt },
      { id: 's2', trackId: 't1', title: 'تأملات إيمانية', order: 2, updatedAt },
      { id: 's3', trackId: 't2', title: 'إصلاح القلوب', order: 1, updatedAt },
      { id: 's4', trackId: 't3', title: 'مجالس السيرة', order: 1, updatedAt },
    ],
    lessons: [
      aLesson('l1', { title: 'مقدمة الكتاب', termIds: ['w1'] }),
      aLesson('l2', { title: 'حقيقة التوكل', order: 2, durationSec: 2710 }),
      aLesson('l3', { title: 'المجلس الأول', sectionId: 's2' }),
      aLesson('l4', { title: 'حياة القلب', sectionId: 's3' }),
      aLesson('l5', { title: 'مدخل إلى السيرة', sectionId: 's4' }),
    ],
    books: [
      aBook('b1', { title: 'كتاب التوكل', sectionId: 's1' }),
      aBook('b2', { title: 'أصول الإيمان', order: 2, pages: 84 }),
      aBook('b3', {
        title: 'مقدمة الكتاب',
        order: 3,
        kind: 'transcript',
        lessonId: 'l1',
        pages: 4,
      }),
    ],
    videos: [aVideo('v1', { title: 'آداب طالب العلم' })],
    terms: [aTerm('w1', 'التَّوَكُّل'), aTerm('w2', 'الإِخْلَاص')],
    removed: [],
    ...fields,
  };
}
