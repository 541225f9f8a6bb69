import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createLog } from './log';

function capture() {
  const lines: Record<string, unknown>[] = [];
  return { lines, log: createLog({ write: (line) => void lines.push(JSON.parse(line)) }) };
}

test('a database error is logged by kind and place, without the row that it quotes', () => {
  const { log, lines } = capture();
  const err = Object.assign(new Error('duplicate key\n    at ada@example.com:1:1'), {
    code: '23505',
    detail: 'Key (email)=(ada@example.com) already exists.',
  });
  log.error({ err, where: 'PUT /me/email' }, 'A call failed');
  log.error({ err });
  log.error(err);
  expect(lines[0]).toMatchObject({
    msg: 'A call failed',
    where: 'PUT /me/email',
    err: { code: '23505' },
  });
  expect(JSON.stringify(lines)).toContain('log.test.ts');
  expect(JSON.stringify(lines)).not.toContain('ada@');
});

test('details that a caller should not have passed are dropped', () => {
  const { log, lines } = capture();
  log.info(
    { body: { password: 'secret' }, q: 'secret', lat: 52.5234 },
    'Searched for %s',
    'secret',
  );
  log.info('Signed in ada@example.com');
  expect(lines).toHaveLength(2);
  expect(JSON.stringify(lines)).not.toMatch(/secret|52\.5|ada@/);
});

const fromPostgres = (code: string, message: string) => () => {
  throw Object.assign(new Error(message), { code, severity: 'ERROR' });
};

test.each([
  ['open: no such file or directory', () => readFileSync('/missing/secret')],
  ['Cannot read properties of null', () => JSON.parse('null').secret],
  ['Invalid time zone', () => new Intl.DateTimeFormat('en', { timeZone: 'secret' })],
  ['name invalid_type', () => z.object({ name: z.number() }).parse({ name: 'secret' })],
  ['due to lock timeout', fromPostgres('55P03', 'canceling statement due to lock timeout')],
  ['22P02', fromPostgres('22P02', 'invalid input syntax for type bigint: "secret"')],
  ['SyntaxError', () => JSON.parse('secret')],
])('the cause "%s" is logged, without the value at fault', (cause, fail) => {
  const { log, lines } = capture();
  try {
    fail();
  } catch (error) {
    log.error({ err: new Error('secret', { cause: error }) }, 'A call failed');
  }
  expect(JSON.stringify(lines)).toContain(cause);
  expect(JSON.stringify(lines)).not.toContain('secret');
});
