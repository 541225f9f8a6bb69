import { buildServer, buildWebApp } from './lib/builds';

buildServer();
buildWebApp();
