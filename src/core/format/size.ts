export function formatSize(bytes: number): string {
  const tenths = (value: number) => Math.round(value * 10) / 10;
  if (bytes < 999_000) return `${Math.ceil(bytes / 1e3)} كيلوبايت`;
  if (bytes < 999e6) return `${tenths(bytes / 1e6)} ميغابايت`;
  return `${tenths(bytes / 1e9)} غيغابايت`;
}
