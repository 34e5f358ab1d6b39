import { calendar } from '../strings/calendar';
import { nouns } from '../strings/nouns';
import { counted } from './count';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** m:ss, or h:mm:ss from an hour up. */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const head = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${head}:${twoDigits(whole % 60)}`;
}

/** In words, to the nearest minute: «7 ساعات و20 دقيقة». */
export function formatLength(seconds: number): string {
  if (seconds > 0 && seconds < 60) return counted(Math.ceil(seconds), nouns.second);
  const total = Math.round(seconds / 60);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return counted(minutes, nouns.minute);
  const rest = minutes > 0 ? ` و${counted(minutes, nouns.minute)}` : '';
  return counted(hours, nouns.hour) + rest;
}

/** «6 يناير 2027», in the device's time zone. */
export function formatDate(date: Date): string {
  return `${date.getDate()} ${calendar.months[date.getMonth()]} ${date.getFullYear()}`;
}
