import { counted } from '../format/count';
import { nouns } from './nouns';

const WIFI = 'الواي فاي';

export const downloads = {
  title: 'التنزيلات',
  download: 'نزّل',
  downloadNow: 'نزّل الآن',
  cancel: 'ألغِ التنزيل',
  remove: 'احذف من الجهاز',
  removeHint: 'يبقى موضعك وعلاماتك، ويمكنك تنزيله مرة أخرى.',
  removeAll: 'احذف الكل',
  removeAllTitle: 'حذف كل التنزيلات؟',
  removeAllHint: 'تُحذف الملفات من الجهاز وتُفرَّغ قائمة التنزيل. تبقى مواضعك وعلاماتك.',
  queue: 'قائمة التنزيل',
  onDevice: 'على الجهاز',
  empty: 'لا تنزيلات بعد',
  emptyHint: 'اضغط سهم التنزيل بجانب أي درس أو كتاب أو مقطع، ليبقى معك دون اتصال.',
  toTracks: 'إلى المسارات',
  status: {
    queued: 'ينتظر دوره',
    wifi: `ينتظر ${WIFI}`,
    connection: 'ينتظر الاتصال',
    downloading: 'جارٍ التنزيل',
    failed: 'تعذّر التنزيل',
    done: 'منزَّل',
    withdrawn: 'سحبه الناشر',
  },
  newCopy: 'نسخة جديدة. نسختك متاحة حتى تكتمل.',
  beingCompleted: 'تُستكمل ملفاته. نسختك متاحة الآن.',
  withdrawnHint: 'لم يعد يُفتح. احذفه لتوفير المساحة، وتبقى علاماتك.',
  failures: {
    connection: 'انقطع الاتصال قبل أن يكتمل التنزيل.',
    server: 'لم يرسل الخادم الملف.',
    'wrong-file': 'وصل ملف ناقص أو غير المطلوب. ربما تطلب الشبكة تسجيل الدخول.',
    'no-space': 'المساحة لا تكفي. يلزم أن يبقى 200 ميغابايت خاليًا بعد التنزيل.',
    storage: 'تعذّر الحفظ على الجهاز. إن كنت في نافذة تصفح خاص فاستعمل نافذة عادية.',
    missing: 'لم يعد الملف على الجهاز. ربما حذفه النظام لتوفير المساحة.',
  },
  waitingForWifi: (count: number) => `بانتظار ${WIFI}: ${counted(count, nouns.file)}`,
  failedCount: (count: number) => `تعذّر تنزيل ${counted(count, nouns.file, 'oblique')}`,
  section: {
    download: (size: string) => `نزّل الكل · ${size}`,
    downloadRest: (size: string) => `نزّل الباقي · ${size}`,
    arrived: (done: number, all: number) => `نُزّل ${done} من ${all}`,
  },
  wifiOnly: `التنزيل عبر ${WIFI} فقط`,
  wifiOnlyHint: 'تنتظر التنزيلات ما دمت على بيانات الجوال.',
};
