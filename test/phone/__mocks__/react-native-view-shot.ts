export const CAPTURED = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0xff, 0x00]);

/** Android drops a view that only lays out its children, and then cannot find it. */
export async function captureRef(view, { result }: { result?: string } = {}) {
  if (view?.props.collapsable !== false) throw new Error('Failed to snapshot view tag');
  return result === 'base64' ? CAPTURED.toString('base64') : '/tmp/ReactNative-snapshot.png';
}
