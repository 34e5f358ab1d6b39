import { phone } from '../phone';
import { Directory, File, Paths } from './expo-file-system';

export const printJobs: { html: string; width: number; height: number }[] = [];
phone.onReset(() => (printJobs.length = 0));

/** The paper is US Letter unless told otherwise, and the file lands in the cache. */
export async function printToFileAsync({ html, width = 612, height = 792 }) {
  const folder = new Directory(Paths.cache, 'Print');
  folder.create({ idempotent: true });
  const file = new File(folder, `${printJobs.push({ html, width, height })}.pdf`);
  file.write('%PDF-1.4');
  return { uri: file.uri, numberOfPages: 1 };
}
