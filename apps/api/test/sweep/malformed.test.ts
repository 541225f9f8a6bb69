import { ALL_CLIENT_EVENTS, ALL_ENDPOINTS } from '@pet-friends/contracts/catalog';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { launchTestServer, type TestServer } from '../support/test-server';
import { prepareCall, sendCall, setUpFeatures } from './calls';
import { declarationOf, nameOf, type Exercise } from './exercise';
import { oddValue, pathsIn, withPart, type Path } from './malformed';
import { createWorld, type World } from './world';

const TRIES_PER_FIELD = Number(process.env.TRIES_PER_FIELD ?? 6);
const REFUSALS_THAT_USE_NOTHING_UP = ['invalid', 'not_found', 'too_large', 'unsupported_media'];

let server: TestServer;
let world: World;
let exercises: Exercise[];

beforeAll(async () => {
  server = await launchTestServer();
  world = await createWorld(server);
  exercises = await setUpFeatures(world);
});
afterAll(() => server.close());

/** What the valid call holds, and the optional fields that it leaves out. */
function fieldsOf(exercise: Exercise, input: unknown): Path[] {
  if ('event' in exercise) return [[], ...pathsIn(input)];
  const declared = (['query', 'body'] as const).flatMap((part) => {
    const schema = exercise.endpoint[part];
    return schema instanceof z.ZodObject ? Object.keys(schema.shape).map((key) => [part, key]) : [];
  });
  const given = pathsIn(input).filter((path) => !['params', 'query'].includes(path.join()));
  return [...new Map([...given, ...declared].map((path) => [path.join(), path])).values()];
}

/** An address and a file can carry only text. */
function sendable(exercise: Exercise, [part]: Path, value: unknown) {
  if ('event' in exercise || part === 'body' || typeof value === 'string') return value;
  return JSON.stringify(value ?? null);
}

const takesInput = ALL_ENDPOINTS.filter(
  (each) => each.params ?? each.query ?? each.body ?? each.upload,
);

test.each([...takesInput, ...ALL_CLIENT_EVENTS].map((each) => [nameOf(each), each] as const))(
  '%s answers malformed input without failing',
  async (_name, declared) => {
    const faults: string[] = [];
    let sent = 0;
    for (const exercise of exercises.filter((each) => declarationOf(each) === declared)) {
      let call = await prepareCall(world, exercise);
      const fields = fieldsOf(exercise, call.input);
      const values = fc.sample(oddValue, fields.length * TRIES_PER_FIELD);
      for (const [index, value] of values.entries()) {
        const path = fields[index % fields.length]!;
        const input = withPart(call.input, path, sendable(exercise, path, value));
        const { code } = await sendCall(world, exercise, call.caller, input);
        sent++;
        if (code === 'internal')
          faults.push(`${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`);
        if (REFUSALS_THAT_USE_NOTHING_UP.includes(code)) continue;
        // Wrong passwords and new addresses would otherwise run into the throttles.
        await server.db.deleteFrom('attempts').execute();
        call = await prepareCall(world, exercise);
      }
    }
    expect(sent).toBeGreaterThan(0);
    expect(faults).toEqual([]);
  },
);
