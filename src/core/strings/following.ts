const lessonNumbered = (number: number) => `الدرس ${number}`;

export const following = {
  panel: 'ما يُعرض مع الدرس',
  tabs: { marks: 'علاماتي', chapters: 'الفصول', words: 'الكلام' },
  machineMade: 'تفريغ آلي',
  machineMadeNotice: 'تفريغ آلي قد يخطئ، فلا يُنسب إلى الشارح',
  playFrom: (time: string) => `شغّل من ${time}`,
  markLine: 'ضع علامة عند هذا السطر',
  backToSound: 'عُد إلى موضع الصوت',
  wordsFailed: 'تعذّر تحميل الكلام. تحقّق من الاتصال.',
  volume: (number: number) => `ج ${number}`,
  pages: (first: string, last: string) => (first === last ? `ص ${first}` : `ص ${first}–${last}`),
  openTeachersPage: (place: string) => `افتح المتن حيث الشارح: ${place}`,
  transcript: 'التفريغ',
  withTeacher: 'مع الشارح',
  hint: 'افتح المتن: تُقلَب صفحاته مع الشارح.',
  hintDismiss: 'أخفِ التلميح',
  hearPage: 'اسمع شرح هذه الصفحة',
  hearLine: 'اسمع شرحه',
  /** «الدرس 4 والدرس 5» */
  inLessons: (numbers: number[]) =>
    numbers.length > 2 ? `الدروس ${numbers.join('، ')}` : numbers.map(lessonNumbered).join(' و'),
  explainedIn: 'يُشرح هنا في',
  explanations: 'مواضع شرح هذه الصفحة',
  from: (time: string) => `من ${time}`,
};
