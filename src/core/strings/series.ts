import { counted } from '../format/count';
import { hasOwnNumber } from '../text/lessonNumber';
import { nouns } from './nouns';

const lessonName = (number: number, title: string) =>
  hasOwnNumber(title) ? title : `الدرس ${number}`;

export const series = {
  title: 'السلسلة',
  inProgress: 'سلاسلك',
  lessons: 'الدروس',
  progress: (done: number, total: number) =>
    done > 0
      ? `${done} من ${counted(total, nouns.lesson, 'oblique')}`
      : counted(total, nouns.lesson),
  ongoing: 'مستمرة',
  start: (number: number, title: string) => `ابدأ ${lessonName(number, title)}`,
  resume: (number: number, title: string) => `تابع ${lessonName(number, title)}`,
  again: 'استمع من جديد',
  finished: 'أتممت هذه السلسلة. بارك الله فيك.',
  moreComing: 'أتممت ما نُشر منها، وبقيتها تأتي إن شاء الله.',
  new: 'جديد',
  newLessons: (count: number) => `جديد: ${counted(count, nouns.lesson)}`,
  text: 'المتن',
  notes: 'فوائدي',
  noNotes: 'لا علامات بعد',
  catchUp: 'أتممت ما قبله',
  catchUpFrom: 'بلغت منتصفها من قبل؟',
  catchUpHint: 'اختر الدرس الذي بلغته، فيُعدّ ما قبله مكتملًا.',
  caughtUp: (count: number) => `عددنا ${counted(count, nouns.lesson, 'oblique')} مما أتممت`,
  fold: 'أخفِ الدروس',
  unfold: 'أظهر الدروس',
};
