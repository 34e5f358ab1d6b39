export const library = {
  search: 'ابحث في المكتبة',
  notebook: 'علاماتي',
  glossary: 'المصطلحات',
  shelves: { book: 'الكتب', transcript: 'التفريغات', video: 'المقاطع' },
  empty: { book: 'لا كتب بعد', transcript: 'لا تفريغات بعد', video: 'لا مقاطع بعد' },
  emptyHint: 'يظهر هنا كل ما يُنشر منها.',
  continueReading: 'تابع القراءة',
  pageOf: (page: number, pages: number) => `صفحة ${page} من ${pages}`,
  lessonOf: (section: string, number: number) => `${section} · الدرس ${number}`,
  shareRead: (percent: string) => `قرأت ${percent}`,
};
