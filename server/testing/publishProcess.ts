// `durus publish` alone, for tests and benchmarks that need it in a process of its own.
import { runPublishCommand } from '../publish/publishCommand';

void runPublishCommand(process.argv.slice(2)).then((exitCode) => (process.exitCode = exitCode));
