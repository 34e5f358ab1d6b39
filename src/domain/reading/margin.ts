import type { Book, Lesson } from '../catalog/schema';

/** Whether a bookmark in this book may take the lesson's moment without asking. */
export function isTextOf(lesson: Lesson, book: Book): boolean {
  return book.lessonId ? book.lessonId === lesson.id : book.sectionId === lesson.sectionId;
}
