import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG of a view, at the screen's own density. */
export async function capture(view: View): Promise<Uint8Array> {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
}
