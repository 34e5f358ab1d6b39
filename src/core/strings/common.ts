import { counted } from '../format/count';
import { nouns } from './nouns';

export const common = {
  appName: 'الدروس العلمية',
  back: 'رجوع',
  close: 'إغلاق',
  cancel: 'إلغاء',
  save: 'حفظ',
  share: 'مشاركة',
  delete: 'حذف',
  undo: 'تراجع',
  retry: 'أعد المحاولة',
  ok: 'حسنًا',
  loading: 'جارٍ التحميل…',
  clearSearch: 'امسح البحث',
  noResults: 'لا نتائج',
  noResultsHint: 'جرّب كلمة أخرى، أو جزءًا من الكلمة.',
  requiresConnection: 'يتطلب اتصالًا',
  stayHere: 'ابقَ هنا',
  toHome: 'إلى الرئيسية',
  outOf: (part: string | number, whole: string | number) => `${part} من ${whole}`,
  // Isolated, or the sign jumps to the other side after Arabic text.
  percent: (value: number) => `\u2066${value}%\u2069`,
  tabs: {
    home: 'الرئيسية',
    tracks: 'المسارات',
    library: 'المكتبة',
    stats: 'الإحصاءات',
    settings: 'الإعدادات',
  },
  catalog: {
    loading: 'جارٍ تحميل الدروس…',
    connect: 'اتصل بالإنترنت لتحميل الدروس',
    connectHint: 'تعذّر الوصول إلى الخادم. تحقّق من اتصالك، ثم أعد المحاولة.',
    refresh: 'حدّث الدروس',
    upToDate: 'الدروس محدَّثة',
    refreshFailed: 'تعذّر التحديث، وهذه آخر نسخة محفوظة.',
    offline: 'لا اتصال بالخادم. ما نزّلته متاح لك.',
    sample: 'هذه دروس تجريبية بصوت آلي، للتعريف بالتطبيق.',
  },
  storage: {
    unsaved: 'تعذّر حفظ آخر تغييراتك. أفرغ بعض المساحة قبل أن تغلق التطبيق.',
    unloaded: 'تعذّرت قراءة بعض بياناتك، ولم يُحذف منها شيء.',
    setAside: (count: number) =>
      `وُجد تلف في ${counted(count, nouns.record, 'oblique')} من بياناتك. احتفظنا بالأصل جانبًا، وتجده في النسخة الاحتياطية.`,
    recovered: 'استعدنا علاماتك ومواضعك من نسختها المحفوظة على الجهاز.',
    later: 'بعض بياناتك محفوظ بإصدار أحدث من التطبيق، ولم يُمسّ. حدّث التطبيق ليظهر.',
    cannotOpen: 'تعذّر فتح بياناتك',
    cannotOpenHint: 'لم يُحذف شيء. أفرغ بعض المساحة على الجهاز، ثم أعد المحاولة.',
  },
  crash: {
    title: 'حدث خطأ غير متوقع',
    hint: 'موضعك وعلاماتك محفوظة. عُد إلى الرئيسية لتتابع.',
  },
  notFound: {
    title: 'لم نجد هذه الصفحة',
    hint: 'ربما تغيّر الرابط، أو أُزيل ما كان يشير إليه.',
  },
};
