import { issueRecoveryCode } from '@/services/auth/recovery-codes';
import { memberIdByUsername } from '@/services/members/usernames';
import { withDatabase } from './with-database';

export function resetPassword(username: string): Promise<void> {
  return withDatabase(async (db) => {
    const code = await issueRecoveryCode(db, await memberIdByUsername(db, username));
    console.log(`New recovery code for ${username}: ${code}`);
    console.log('It works once, with their e-mail address, under "Forgot your password?".');
  });
}
