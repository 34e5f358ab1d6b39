import { parseArgs } from 'node:util';

import { isDiskFull } from './findings';
import { printable, streamOutput } from './output/output';
import { publish } from './publish';
import { GRACE_DAYS } from './workspace/withdrawal';

const USAGE = `Usage: durus publish FOLDER [--data DIR] [--dry-run] [--allow-removals] [--no-ocr] [--purge]

Makes the catalog match FOLDER, which holds any of:
  tracks/<track>/<section>/<lesson>.mp3   books/<book>.pdf   videos/<clip>.mp4   glossary.csv

  --data DIR         Where the catalog is kept (default: DATA_DIR, or ./data)
  --dry-run          Print the folder's order, its problems and what would change; write nothing
  --allow-removals   Remove from the catalog what is no longer in the folder. Also accept a
                     recording that has lost over half of its length, or that was renamed
                     without its transcript, timed words, chapters or glossary links
  --no-ocr           Do not read the pages of books by OCR. It is slow, but without it scans
                     cannot be searched or followed, and no book's text can be copied
  --purge            Delete withdrawn media now, not in ${GRACE_DAYS} days, and print its URLs`;

const DISK_FULL =
  'The disk is full. Free some space and publish again; finished conversions have been kept.';

function parseArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      data: { type: 'string', default: process.env.DATA_DIR || 'data' },
      'dry-run': { type: 'boolean' },
      'allow-removals': { type: 'boolean' },
      'no-ocr': { type: 'boolean' },
      purge: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return undefined;
  const [folder, ...others] = positionals;
  if (!folder) throw new Error('Name the folder to publish.');
  if (others.length > 0) throw new Error('Name one folder only. Put a name with spaces in quotes.');
  if (!values.data) throw new Error('--data needs a folder.');
  return {
    folder,
    dataDir: values.data,
    dryRun: values['dry-run'],
    allowRemovals: values['allow-removals'],
    purge: values.purge,
    ocr: !values['no-ocr'],
  };
}

const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** `durus publish`. Returns the exit code: 0, 1 if nothing was published, 2 for wrong usage. */
export async function runPublishCommand(args: string[]): Promise<number> {
  let options;
  try {
    options = parseArguments(args);
  } catch (error) {
    console.error(`${messageOf(error)}\n\n${USAGE}`);
    return 2;
  }
  if (!options) {
    console.log(USAGE);
    return 0;
  }

  // A closed pipe (`durus publish … | more`) loses the report, and must not stop the publish.
  process.stdout.on('error', () => {});
  const output = streamOutput(process.stdout);
  try {
    await publish({ ...options, output });
    return 0;
  } catch (error) {
    output.clear();
    console.error(printable(isDiskFull(error) ? DISK_FULL : messageOf(error)));
    console.error('\nNothing was published; the catalog is as it was.');
    return 1;
  }
}
