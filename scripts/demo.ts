import { buildServer, buildWebApp } from './lib/builds';
import { runCli } from './lib/run-cli';

buildServer();
buildWebApp();
await runCli(['demo']);
