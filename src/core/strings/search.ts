import { counted } from '../format/count';
import { nouns } from './nouns';

export const search = {
  open: 'البحث',
  field: 'ابحث عن كلمة أو عبارة',
  prompt: 'بحث واحد في كل شيء',
  promptHint:
    'في فوائدك، وصفحات الكتب، وكلام الشارح، والعناوين والمصطلحات. لا يلزمك التشكيل ولا ضبط الهمزات.',
  byKind: 'نوع النتائج',
  kinds: { all: 'الكل', notes: 'فوائدي', books: 'الكتب', lessons: 'الدروس', terms: 'المصطلحات' },
  bySeries: 'السلسلة',
  allSeries: 'كل السلاسل',
  groups: {
    notes: 'فوائدي',
    lessons: 'السلاسل والدروس',
    books: 'الكتب',
    pages: 'في الكتب',
    speech: 'في كلام الشارح',
    terms: 'المصطلحات',
  },
  showMore: (count: number) => `اعرض المزيد (${count})`,
  near: 'قريب من بحثك',
  chapter: 'عنوان فصل',
  runsOn: 'وتتمّته في الصفحة التالية',
  machineHeard: 'تفريغ آلي',
  machineRead: 'قراءة آلية: افتح الصفحة لترى نصّها',
  goOn: 'ابحث عنه في النصوص والدروس وفوائدي',
  ask: 'ابحث في كل الكتب والدروس',
  askHint: 'تُرسَل كلمات بحثك وحدها، ولا تُحفَظ.',
  asking: 'جارٍ البحث في كل الكتب والدروس…',
  preparing: 'جارٍ البحث في تنزيلاتك…',
  more: 'النتائج كثيرة، وهذا بعضها. زد كلمة لتصل إلى ما تريد.',
  busy: 'الخادم مشغول الآن، فاقتصر البحث على ما في جهازك.',
  unreachable: 'تعذّر الوصول إلى الخادم، فاقتصر البحث على ما في جهازك.',
  notIndexed: 'البحث في المكتبة كلها غير متاح بعد. نزّل الكتاب أو الدرس لتبحث في نصّه.',
  offline: (books: number, lessons: number) => {
    const left = [
      ...(books > 0 ? [counted(books, nouns.book)] : []),
      ...(lessons > 0 ? [counted(lessons, nouns.lesson)] : []),
    ];
    return `لا اتصال، فلم يشمل البحث نصّ ما لم تنزّله: ${left.join(' و')}.`;
  },
  unread: (count: number) => `تعذّرت قراءة نصّ ${count} من تنزيلاتك، فلم يشمله البحث.`,
  tooMany: (count: number) =>
    `تنزيلاتك كثيرة، فلم يشمل البحث على جهازك نصّ ${count} من أقدمها. ابحث في الكتاب من داخله.`,
  noneOnDevice: 'لا نتائج في جهازك',
  noneNarrowed: 'لا نتائج في هذا الاختيار',
  showAll: 'اعرض كل النتائج',
  found: (count: number) => counted(count, nouns.result),
  trail: {
    position: (index: number, count: number) => `${index} من ${count}`,
    near: 'قريب',
    previous: 'النتيجة السابقة',
    next: 'النتيجة التالية',
    close: 'إنهاء البحث',
  },
};
