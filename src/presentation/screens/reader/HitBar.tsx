/** Above the footer, while a search's hits are being stepped through. */
export function HitBar() {
  return null;
}
