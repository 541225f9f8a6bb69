import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Server } from 'socket.io';
import type { ServedDatabase } from '@/db/served-database';
import { measureDisk, type DataDisk } from '@/disk-space';
import { photoQueue } from '@/services/media/photos';
import { videoQueue } from '@/services/media/video/clean-video';

const SECONDS = [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30];

interface Measured {
  io: Server;
  database: ServedDatabase;
  disk: DataDisk;
}

export interface Metrics {
  /** `route` is a route's pattern or an event's name: never an address, which holds members' ids. */
  countCall(method: string, route: string, status: number, milliseconds: number): void;
  /** Serves `/metrics`, once it is told to listen. */
  app: FastifyInstance;
}

export function createMetrics({ io, database, disk }: Measured): Metrics {
  const register = new Registry();
  const registers = [register];
  // The process's memory, CPU time and event-loop delay.
  collectDefaultMetrics({ register });

  const calls = new Histogram({
    name: 'pet_friends_call_duration_seconds',
    help: 'HTTP calls and socket events, and the time that they took',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers,
  });
  new Gauge({
    name: 'pet_friends_queue_length',
    help: 'Uploads that wait or are being cleaned, and calls that wait for the database',
    labelNames: ['queue'],
    registers,
    collect() {
      const lengths = {
        photos: photoQueue.length,
        videos: videoQueue.length,
        ...database.queues(),
      };
      for (const [queue, length] of Object.entries(lengths)) this.set({ queue }, length);
    },
  });
  for (const [name, help, read] of [
    ['sockets', 'Open Socket.IO connections', () => io.sockets.sockets.size],
    ['disk_free_bytes', 'Free room on the data disk', () => measureDisk(disk).freeBytes],
    ['disk_reserve_bytes', 'Below this, uploads stop', () => measureDisk(disk).reserveBytes],
  ] as const) {
    new Gauge({
      name: `pet_friends_${name}`,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  }

  const app = Fastify();
  app.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  return {
    app,
    countCall: (method, route, status, milliseconds) =>
      calls.observe({ method, route, status }, milliseconds / 1000),
  };
}
