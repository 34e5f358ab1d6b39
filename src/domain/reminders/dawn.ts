import {
  CalculationMethod,
  Coordinates as AdhanCoordinates,
  HighLatitudeRule,
  PolarCircleResolution,
  PrayerTimes,
} from 'adhan';

import type { Coordinates } from './ports';
import type { FajrMethod } from './record';

const MINUTE_MS = 60_000;
/** Beyond this latitude, north or south, summer twilight can last all night. */
const HIGH_LATITUDE = 48;

/** The instant of Fajr on `day`'s local date. */
export function dawnOn(day: Date, { lat, lng }: Coordinates, method: FajrMethod): number {
  const timesWith = (resolution: keyof typeof PolarCircleResolution) => {
    const parameters = CalculationMethod[method]();
    parameters.polarCircleResolution = PolarCircleResolution[resolution];
    if (Math.abs(lat) > HIGH_LATITUDE) parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
    return new PrayerTimes(new AdhanCoordinates(lat, lng), day, parameters);
  };
  const fajr = Math.floor(timesWith('AqrabBalad').fajr.getTime() / MINUTE_MS) * MINUTE_MS;
  // On the eve of the midnight sun adhan already borrows another latitude, whose dawn comes later.
  const sunrise = timesWith('Unresolved').sunrise.getTime();
  return fajr >= sunrise ? sunrise - MINUTE_MS : fajr;
}
