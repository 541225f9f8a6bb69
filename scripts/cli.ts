import { buildServer, buildWebApp } from './lib/builds';
import { runCli } from './lib/run-cli';

const args = process.argv.slice(2);
buildServer();
if (args[0] === 'serve' && !args.includes('--help')) buildWebApp();
await runCli(args);
