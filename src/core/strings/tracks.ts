import { counted } from '../format/count';
import { hasOwnNumber } from '../text/lessonNumber';
import { nouns } from './nouns';

export const tracks = {
  empty: 'لا دروس بعد',
  emptyHint: 'تظهر الدروس هنا متى نُشرت.',
  /** Sixty lessons may share a title. */
  numbered: (number: number, title: string) =>
    hasOwnNumber(title) ? title : `${number}. ${title}`,
  certified: 'نلت الشهادة',
  completedOf: (done: number, total: number) =>
    done === total && total > 0
      ? 'أتممت المسار كله'
      : `أتممت ${done} من ${counted(total, nouns.lesson, 'oblique')}`,
  issueCertificate: 'أصدر الشهادة',
  finished: (track: string) => `أتممت مسار «${track}». بارك الله فيك.`,
  status: { 'not-started': 'لم تبدأه', 'in-progress': 'قيد الاستماع', completed: 'مكتمل' },
  mark: 'اجعله مكتملًا',
  unmark: 'اجعله غير مكتمل',
  marked: 'عُدَّ الدرس مكتملًا',
  unmarked: 'عُدَّ الدرس غير مكتمل',
};
