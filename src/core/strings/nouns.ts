import type { CountedNoun } from '../format/count';

type Forms = [
  one: string,
  two: string,
  twoOblique: string,
  few: string,
  many: string,
  other: string,
];

const noun = (...[one, two, twoOblique, few, many, other]: Forms): CountedNoun => ({
  one,
  two,
  twoOblique,
  few,
  many,
  other,
});

export const nouns = {
  lesson: noun('درس واحد', 'درسان', 'درسين', 'دروس', 'درسًا', 'درس'),
  book: noun('كتاب واحد', 'كتابان', 'كتابين', 'كتب', 'كتابًا', 'كتاب'),
  page: noun('صفحة واحدة', 'صفحتان', 'صفحتين', 'صفحات', 'صفحة', 'صفحة'),
  bookmark: noun('علامة واحدة', 'علامتان', 'علامتين', 'علامات', 'علامة', 'علامة'),
  term: noun('مصطلح واحد', 'مصطلحان', 'مصطلحين', 'مصطلحات', 'مصطلحًا', 'مصطلح'),
  result: noun('نتيجة واحدة', 'نتيجتان', 'نتيجتين', 'نتائج', 'نتيجة', 'نتيجة'),
  file: noun('ملف واحد', 'ملفان', 'ملفين', 'ملفات', 'ملفًا', 'ملف'),
  record: noun('سجل واحد', 'سجلان', 'سجلين', 'سجلات', 'سجلًا', 'سجل'),
  day: noun('يوم واحد', 'يومان', 'يومين', 'أيام', 'يومًا', 'يوم'),
  hour: noun('ساعة', 'ساعتان', 'ساعتين', 'ساعات', 'ساعة', 'ساعة'),
  minute: noun('دقيقة', 'دقيقتان', 'دقيقتين', 'دقائق', 'دقيقة', 'دقيقة'),
  second: noun('ثانية', 'ثانيتان', 'ثانيتين', 'ثوانٍ', 'ثانية', 'ثانية'),
};
