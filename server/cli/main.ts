#!/usr/bin/env node
import { version } from '../../package.json';

const USAGE = `Usage: durus <command> [options]

Commands:
  serve           Serve the catalog, its media and the web app
  publish FOLDER  Make the catalog match a folder of lessons

Options:
  -h, --help      Show this help; after a command, show that command's options
  -v, --version   Show the version`;

/** Each command loads only when asked for, so that neither waits for the other's libraries. */
async function run([command, ...args]: string[]): Promise<number> {
  switch (command) {
    case 'serve':
      return (await import('./serveCommand')).runServeCommand(args);
    case 'publish':
      return (await import('../publish/publishCommand')).runPublishCommand(args);
    case '--version':
    case '-v':
      console.log(version);
      return 0;
    case '--help':
    case '-h':
    case 'help':
      console.log(USAGE);
      return 0;
    default:
      console.error(command ? `Unknown command "${command}".\n\n${USAGE}` : USAGE);
      return 2;
  }
}

run(process.argv.slice(2)).then(
  (exitCode) => (process.exitCode = exitCode),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);
