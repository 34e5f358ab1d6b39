import { counted } from '../format/count';
import { nouns } from './nouns';

const seconds = (count: number) => counted(count, nouns.second, 'oblique');

export const player = {
  play: 'تشغيل',
  pause: 'إيقاف مؤقت',
  back: (count: number) => `ارجع ${seconds(count)}`,
  forward: (count: number) => `تقدّم ${seconds(count)}`,
  previous: 'الدرس السابق',
  next: 'الدرس التالي',
  minimise: 'صغّر المشغّل',
  open: (title: string) => `افتح المشغّل: ${title}`,
  lessonOf: (section: string, number: number, count: number) =>
    `${section} · الدرس ${number} من ${count}`,
  position: 'موضع الاستماع',
  buffering: 'جارٍ تحميل الصوت…',
  interrupted: 'انقطع الصوت، وموضعك محفوظ. هذا الدرس يتطلب اتصالًا، ويُستأنف متى عاد.',
  interruptedPaused: 'انقطع الصوت، وموضعك محفوظ.',
  left: (length: string) => `المتبقي: ${length}`,
  timeIn: (time: string, title: string) => `${time} من «${title}»`,
  returnTo: (place: string) => `عُد إلى ${place}`,
  returnToSleep: (place: string) => `عُد إلى ما قبل النوم: ${place}`,
  speed: 'السرعة',
  speedValue: (speed: number) => `${Number.isInteger(speed) ? speed.toFixed(1) : speed}x`,
  text: 'المتن',
  noText: 'بلا متن',
  terms: 'المصطلحات',
  addBookmark: 'ضع علامة هنا',
  night: {
    title: 'الوضع الليلي',
    leave: 'عُد إلى المشغّل',
    timer: 'مؤقت النوم',
    hint: 'يخفت الصوت في آخر خمس دقائق، ثم يتوقف الدرس.',
    fading: 'يخفت الصوت الآن. المس الشاشة إن كنت مستيقظًا.',
    minutes: (count: number) => counted(count, nouns.minute),
    endOfLesson: 'نهاية الدرس',
    cancel: 'ألغِ المؤقت',
    cancelled: 'أُلغي مؤقت النوم',
    empty: 'لا درس في المشغّل',
    emptyHint: 'اختر درسًا أولًا، ثم اضبط مؤقت النوم.',
  },
};
