export const glossary = {
  title: 'المصطلحات',
  search: 'ابحث عن مصطلح',
  empty: 'لا مصطلحات بعد',
  emptyHint: 'تظهر المصطلحات هنا متى نُشرت.',
  failed: 'تعذّر تحميل المصطلحات',
  failedHint: 'تحقّق من اتصالك، ثم أعد المحاولة.',
  lessons: 'دروس ورد فيها',
  noLessons: 'لم يُربط هذا المصطلح بدرس بعد.',
  ofLesson: 'مصطلحات الدرس',
  noneInLesson: 'لا مصطلحات لهذا الدرس',
  noneInLessonHint: 'ابحث عمّا أشكل عليك في المصطلحات كلها.',
  all: 'كل المصطلحات',
};
