import { instantAt } from '@/domain/localTime';

export interface TimeFieldProps {
  /** HH:mm, or what has been typed so far. `parseTimeOfDay` reads it. */
  value: string;
  onChange(value: string): void;
  onSubmit(): void;
  /** Only where the time is typed can it be wrong. */
  invalid: boolean;
}

/** A picker needs a date. On this one no clock changed, so every time of day exists. */
export const pickerValue = (time: string) => new Date(instantAt('2025-01-15', time));
