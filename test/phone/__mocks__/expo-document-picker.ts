import { phone } from '../phone';
import { Directory, File, Paths } from './expo-file-system';

/** The content of the file that the learner picks next, or a failure. Undefined is a cancel. */
export const picker: { content?: string | Uint8Array | Error } = {};
phone.onReset(() => (picker.content = undefined));

/** Leaves a copy in the app's cache, as the real one does. */
export async function getDocumentAsync() {
  if (picker.content === undefined) return { canceled: true, assets: null };
  if (picker.content instanceof Error) throw picker.content;
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const file = new File(folder, 'copy.json');
  file.write(picker.content);
  return { canceled: false, assets: [{ uri: file.uri, name: 'picked.json', size: file.size }] };
}
