import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';

export async function printToPdf(options: FilePrintOptions): Promise<Uint8Array> {
  // Android would enlarge the text by the system's font scale.
  const printed = new File((await printToFileAsync({ ...options, textZoom: 100 })).uri);
  try {
    return await printed.bytes();
  } finally {
    printed.delete();
  }
}
