import { parentPort, type MessagePort } from 'node:worker_threads';
import { serveSearch } from './calls';

serveSearch(parentPort as MessagePort);
