import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The web view that prints can load no file, so the font goes inline. */
export async function amiriBase64(): Promise<string> {
  const font = await Asset.fromModule(Amiri_400Regular).downloadAsync();
  return new File(font.localUri ?? font.uri).base64();
}
