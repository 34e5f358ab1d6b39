import { counted } from '../format/count';
import { calendar } from './calendar';
import { nouns } from './nouns';

const minutes = (count: number) => counted(count, nouns.minute, 'oblique');

export const reminders = {
  next: 'التذكير القادم',
  setOne: 'اضبط تذكيرًا',
  today: 'اليوم',
  tomorrow: 'غدًا',
  time: 'الوقت',
  timeFormat: 'بنظام 24 ساعة',
  timeInvalid: 'اكتب الوقت بنظام 24 ساعة، مثل 04:30 أو 0430.',
  off: 'الإشعارات متوقفة',
  offHint: 'الإشعارات متوقفة. ما ضبطته محفوظ، ويعمل متى سمحت بها.',
  offInBrowser: 'الإشعارات متوقفة. اسمح بها لهذا الموقع من إعدادات المتصفح، ويعمل ما ضبطته.',
  allow: 'اسمح بها',
  openSettings: 'افتح الإعدادات',
  failed: 'تعذّر ضبط التنبيهات على الجهاز.',
  browserOnly:
    'في المتصفح لا يصلك التنبيه إلا والتطبيق مفتوح. المنبّه الذي يُعتمد عليه يحتاج إلى تطبيق الهاتف.',
  renewal: 'تُضبط التنبيهات لسبعة أيام على الأكثر، وتتجدد كلما فتحت التطبيق.',
  fajr: {
    title: 'منبّه الفجر',
    name: 'الفجر',
    switch: 'نبّهني للفجر',
    stopped: 'متوقف',
    ringsAt: (day: string, time: string) => `التنبيه القادم: ${day} ${time}`,
    wouldRingAt: (day: string, time: string) => `إن شغّلته نبّهك: ${day} ${time}`,
    blocked: 'لن يرنّ حتى تسمح بالإشعارات',
    mode: 'تحديد الوقت',
    manual: 'يدويًا',
    calculated: 'بحسب موقعي',
    time: 'وقت الفجر',
    method: 'طريقة الحساب',
    methods: {
      UmmAlQura: 'أم القرى، مكة المكرمة',
      MuslimWorldLeague: 'رابطة العالم الإسلامي',
      Egyptian: 'الهيئة المصرية العامة للمساحة',
      Karachi: 'جامعة العلوم الإسلامية، كراتشي',
      Dubai: 'الإمارات',
      Kuwait: 'الكويت',
      Qatar: 'قطر',
      Turkey: 'رئاسة الشؤون الدينية التركية',
      Singapore: 'سنغافورة وماليزيا وإندونيسيا',
      NorthAmerica: 'الجمعية الإسلامية لأمريكا الشمالية',
      MoonsightingCommittee: 'لجنة رؤية الهلال',
      Tehran: 'معهد الجيوفيزياء، جامعة طهران',
    },
    relocate: 'حدّث موقعي',
    relocateHint: 'حدّثه إذا سافرت. لا يغادر موقعك جهازك.',
    travelled: 'تغيّرت منطقتك الزمنية، والفجر محسوب لموقعك السابق.',
    travelledShort: 'سافرت؟ حدّث موقعك للفجر',
    locating: 'جارٍ تحديد موقعك…',
    located: 'تم تحديد موقعك',
    locateProblem: {
      denied: 'لم يُسمح بالوصول إلى الموقع، فصار تحديد الوقت يدويًا.',
      unavailable: 'تعذّر تحديد موقعك. شغّل خدمة الموقع، ثم أعد المحاولة.',
    },
    offset: 'تقديم التنبيه أو تأخيره',
    before: 'قبل الفجر',
    after: 'بعد الفجر',
    offsetValue: (offsetMin: number) =>
      offsetMin === 0
        ? 'عند الفجر تمامًا'
        : `${offsetMin < 0 ? 'قبل' : 'بعد'} الفجر ${Math.abs(offsetMin) > 2 ? 'بـ' : 'ب'}${minutes(Math.abs(offsetMin))}`,
    tryIt: 'جرّب المنبّه',
    trialSet: (seconds: number) =>
      `يرنّ بعد ${counted(seconds, nouns.second, 'oblique')}. اترك جهازك كما تتركه عند النوم.`,
    silence: {
      android:
        'يرنّ نحو نصف دقيقة، مرة واحدة، بمستوى صوت المنبّهات. قد يكتمه الوضع الصامت في بعض الهواتف، ويكتمه «عدم الإزعاج» إن لم يسمح بالمنبّهات.',
      ios: 'يرنّ نحو نصف دقيقة، مرة واحدة، بمستوى صوت الرنين. الوضع الصامت يكتمه، فأوقفه قبل النوم. وفي وضع «التركيز» اسمح بالإشعارات الحساسة للوقت.',
      browser: 'صوته في المتصفح صوت الإشعارات المعتاد، ويكتمه الوضع الصامت و«عدم الإزعاج».',
    },
    hint: 'قارن الوقت بتقويم مسجدك.',
  },
  study: {
    title: 'تذكيرات الدراسة',
    name: 'وِرد الدراسة',
    summary: (on: number) => (on > 0 ? `المفعَّل منها: ${on}` : 'لا تذكير مفعَّل'),
    empty: 'لا تذكيرات بعد',
    emptyHint: 'اختر لوِردك وقتًا ثابتًا، ونذكّرك به.',
    add: 'أضف تذكيرًا',
    new: 'تذكير جديد',
    edit: 'تعديل التذكير',
    label: 'العنوان (اختياري)',
    weekdays: 'الأيام',
    noWeekday: 'اختر يومًا واحدًا على الأقل.',
    days: (weekdays: number[]) =>
      weekdays.length === calendar.weekdays.length
        ? 'كل يوم'
        : weekdays.map((day) => calendar.weekdays[day]).join('، '),
    switchLabel: (name: string, time: string) => `تشغيل تذكير ${name} ${time}`,
    removed: 'حُذف التذكير',
    discard: {
      title: 'أتترك التذكير دون حفظ؟',
      message: 'لن يُحفظ ما غيّرته فيه.',
      confirmLabel: 'اتركه دون حفظ',
    },
  },
  notification: {
    fajr: { title: 'منبّه الفجر', body: 'قم إلى صلاة الفجر، بارك الله فيك.' },
    study: { title: 'وِرد الدراسة', body: 'حان وقت وِردك من العلم.' },
    trial: { title: 'تجربة منبّه الفجر', body: 'هكذا يرنّ المنبّه عند الفجر.' },
    relocate: 'افتح التطبيق لتحدّثه.',
    renew: 'افتح التطبيق لتتجدد التنبيهات القادمة.',
  },
};
