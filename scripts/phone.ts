import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { buildServer, buildWebApp } from './lib/builds';
import { runCli } from './lib/run-cli';

function localNetworkUrl(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address) return `http://${address}:${process.env.PORT || 3000}`;
  console.error("This machine is on no network. Join the phone's Wi-Fi, or set API_URL.");
  process.exit(1);
}

const apiUrl = process.env.API_URL || localNetworkUrl();
buildServer();
buildWebApp();
process.env.HOST ||= '0.0.0.0';
await runCli(['serve']);

console.error(`• Starting Expo. The phone will use ${apiUrl}; set API_URL to change that.`);
const expo = spawn('expo start', {
  cwd: 'apps/mobile',
  // Expo would take the server's port for its own.
  env: { ...process.env, API_URL: apiUrl, PORT: undefined, HOST: undefined },
  shell: true,
  stdio: 'inherit',
});
await once(expo, 'exit');
process.kill(process.pid, 'SIGTERM');
