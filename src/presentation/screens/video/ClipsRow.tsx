export function ClipsRow() {
  return null;
}
