/** A phone's player fetches on its own thread, so nothing need wait for it. */
export function afterAudioRequest(draw: () => void): void {
  draw();
}
