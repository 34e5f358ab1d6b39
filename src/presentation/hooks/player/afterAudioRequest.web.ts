const FRAME_MS = 16;

/** A browser sends the audio's request only when the page is idle. Drawing then overlaps the wait. */
export function afterAudioRequest(draw: () => void): void {
  setTimeout(draw, FRAME_MS);
}
