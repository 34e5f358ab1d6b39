import { toTenth } from '../numbers';

export function formatSize(bytes: number): string {
  if (bytes < 999_000) return `${Math.ceil(bytes / 1e3)} كيلوبايت`;
  if (bytes < 999e6) return `${toTenth(bytes / 1e6)} ميغابايت`;
  return `${toTenth(bytes / 1e9)} غيغابايت`;
}
