import { counted } from '../format/count';
import { nouns } from './nouns';

export const stats = {
  today: 'دقائق اليوم',
  streak: 'المواظبة الحالية',
  longestStreak: 'أطول مواظبة',
  days: (count: number) => (count > 0 ? counted(count, nouns.day) : '0 يوم'),
  streakRule: 'يُحسب اليوم في المواظبة إذا استمعت فيه دقيقة أو قرأت صفحة.',
  lessons: 'الدروس المكتملة',
  pages: 'الصفحات المقروءة',
  graph: 'دقائق الاستماع في 30 يومًا',
  graphToday: 'اليوم',
  graphEmpty: 'لم تستمع في هذه المدة. ابدأ درسًا ليظهر هنا.',
  graphTotal: (minutes: number, days: number) =>
    `المجموع ${minutes > 0 ? counted(minutes, nouns.minute) : 'أقل من دقيقة'} في ${counted(days, nouns.day, 'oblique')}`,
  graphDay: (date: string, minutes: number) => `${date}: ${counted(minutes, nouns.minute)}`,
  tracks: 'المسارات',
  certificates: 'شهاداتك',
  noCertificates: 'أتمم مسارًا لتنال شهادته.',
};
