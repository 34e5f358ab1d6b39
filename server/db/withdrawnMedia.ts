import { catalogFileVersion, queryCatalog, selectWithdrawn } from './catalogFile';

/** Tells whether a path under media/ was withdrawn and its time is up. Costs one `stat`. */
export function createExpiryCheck(dataDir: string): (mediaName: string) => boolean {
  let known = { version: '', expiries: new Map<string, number>() };
  return (mediaName) => {
    try {
      const version = catalogFileVersion(dataDir);
      if (version !== known.version) {
        const expiries = new Map(Object.entries(queryCatalog(dataDir, selectWithdrawn)));
        known = { version, expiries };
      }
    } catch {
      // While the catalog is missing or damaged, lessons play on under what it last said.
    }
    // Without case, as Windows and macOS find a file.
    const [name = ''] = mediaName.toLowerCase().split('/');
    return (known.expiries.get(name) ?? Infinity) <= Date.now();
  };
}
