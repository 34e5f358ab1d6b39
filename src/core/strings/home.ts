import { counted } from '../format/count';
import { nouns } from './nouns';

export const home = {
  greeting: 'السلام عليكم',
  streak: (days: number) => (days > 0 ? counted(days, nouns.day) : 'ابدأ اليوم'),
  streakLabel: (days: number) => `أيام المواظبة: ${days}`,
  resume: { status: 'تابع الاستماع', action: 'متابعة الدرس' },
  next: { status: 'درسك التالي', action: 'ابدأ الدرس' },
  first: { status: 'ابدأ من هنا', action: 'ابدأ الدرس الأول' },
  again: { status: 'أتممت المسار', action: 'استمع من جديد' },
  trackShare: (percent: string) => `· أتممت ${percent}`,
  notesHint: 'كل ما تقيّده من الدروس والكتب',
  goal: 'وِرد اليوم',
  goalProgress: (done: number, goal: number) =>
    `${done} من ${counted(goal, nouns.minute, 'oblique')}`,
  goalMet: (done: number) => `أتممته · ${counted(done, nouns.minute)}`,
};
