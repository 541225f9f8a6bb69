import { toRequest } from '@pet-friends/contracts/request';
import { unzipSync } from 'fflate';
import type { Exercise, FeatureSweep, HttpInput } from './exercise';
import type { Person, Role, World } from './world';

const FEATURES = import.meta.glob<FeatureSweep>('./features/*.ts', {
  import: 'sweep',
  eager: true,
});

/** Runs every feature's set-up, and gathers the valid calls. */
export async function setUpFeatures(world: World) {
  const exercises: Exercise[] = [];
  for (const sweep of Object.values(FEATURES)) exercises.push(...(await sweep(world)));
  return exercises;
}

/** A caller and a fresh input. For the exercise's own role, sending it succeeds. */
export async function prepareCall(world: World, exercise: Exercise, role: Role = exercise.by) {
  const caller = exercise.disposable ? await world.join(role) : world[role];
  return { caller, input: await exercise.input(caller) };
}

export interface Outcome {
  /** `ok`, or the code of the refusal. */
  code: string;
  headers: Headers;
  body: Buffer;
}

/** Sends any input, valid or not, to an exercise's endpoint or event. */
export async function sendCall(
  { server }: World,
  exercise: Exercise,
  caller: Person | undefined,
  input: unknown,
): Promise<Outcome> {
  if ('event' in exercise) {
    const ack = caller
      ? await caller.socket.timeout(60_000).emitWithAck(exercise.event.name, input)
      : await server.openSocket(undefined).then(
          () => ({}),
          (refusal) => refusal.data,
        );
    const body = Buffer.from(JSON.stringify(ack));
    return { code: ack.error?.code ?? 'ok', headers: new Headers(), body };
  }
  const { file, ...parts } = input as HttpInput;
  const { path, ...init } = toRequest(exercise.endpoint, parts, caller?.token);
  const form = new FormData();
  if (file) form.append('file', new Blob([file]), `${caller?.email}.jpg`);
  const response = await fetch(server.url + path, file ? { ...init, body: form } : init);
  const bytes = Buffer.from(await response.arrayBuffer());
  const isArchive = response.headers.get('content-type') === 'application/zip';
  const body = isArchive ? Buffer.concat([bytes, ...Object.values(unzipSync(bytes))]) : bytes;
  const code = response.ok ? 'ok' : JSON.parse(body.toString()).error.code;
  return { code, headers: response.headers, body };
}
