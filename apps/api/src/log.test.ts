import { expect, test } from 'vitest';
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
