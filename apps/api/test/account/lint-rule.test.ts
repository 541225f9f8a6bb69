import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId === 'no-restricted-syntax' });

async function isRefused(code: string, file: string) {
  const [result] = await eslint.lintText(code, { filePath: `apps/api/src/${file}` });
  return result!.messages.some(({ message }) => message.includes('credentials'));
}

test.each([
  "db.selectFrom('credentials')",
  "db.selectFrom('users').innerJoin('credentials as c', 'c.userId', 'users.id')",
  "query.select('credentials.email')",
  "db.selectFrom('public.credentials')",
  'db.selectFrom(`credentials`)',
  'sql`select email from "credentials"`',
  'sql`select email from users, credentials`',
  "sql.raw('select email from credentials')",
  "import { addressData } from '@/services/auth/credentials'",
  "import * as all from '../auth/credentials'",
])('the linter refuses %s outside the sign-in service', async (code) => {
  expect(await isRefused(code, 'services/feed/authors.ts')).toBe(true);
  expect(await isRefused(code, 'services/auth/credentials.ts')).toBe(false);
});
