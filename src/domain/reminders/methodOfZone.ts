import type { FajrMethod } from './record';

/** The time zones in which each method is the usual one. */
const ZONES: [FajrMethod, RegExp][] = [
  ['UmmAlQura', /\/(Riyadh|Aden|Bahrain|Muscat)$/],
  ['Egyptian', /\/(Cairo|Khartoum|Tripoli|Amman|Beirut|Damascus|Gaza|Hebron)$/],
  ['Karachi', /\/(Karachi|Kolkata|Calcutta|Dhaka|Kabul)$/],
  ['Dubai', /\/Dubai$/],
  ['Kuwait', /\/Kuwait$/],
  ['Qatar', /\/Qatar$/],
  ['Turkey', /\/Istanbul$/],
  ['Singapore', /\/(Singapore|Kuala_Lumpur|Kuching|Brunei|Jakarta|Pontianak|Makassar|Jayapura)$/],
  ['Tehran', /\/Tehran$/],
  [
    'NorthAmerica',
    /^(US|Canada)\/|^America\/(New_York|Chicago|Denver|Los_Angeles|Phoenix|Detroit|Boise|Anchorage|Indiana|Kentucky|Toronto|Vancouver|Edmonton|Winnipeg|Regina|Halifax|St_Johns)/,
  ],
];

/** The method that is usual in a time zone. The learner may choose another. */
export function methodOfZone(timeZone: string): FajrMethod {
  return ZONES.find(([, names]) => names.test(timeZone))?.[0] ?? 'MuslimWorldLeague';
}
