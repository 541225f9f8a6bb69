import { accountEndpoints } from '@pet-friends/contracts/account';
import type { Bind } from '@/http/bind';
import { StreamedFile } from '@/http/replies';
import { deleteOwnAccount } from '@/services/account/delete-account';
import { exportAccount } from '@/services/account/export/archive';
import {
  changeAddress,
  changePassword,
  renewRecoveryCode,
} from '@/services/auth/change-credentials';
import { isCurrentCode } from '@/services/auth/recovery-codes';
import type { Context } from '@/services/context';

export function accountRoutes(bind: Bind, context: Context): void {
  bind(accountEndpoints.changeAddress, (call) => changeAddress(context, call));
  bind(accountEndpoints.changePassword, (call) => changePassword(context, call));
  bind(accountEndpoints.renewRecoveryCode, (call) => renewRecoveryCode(context, call));
  bind(accountEndpoints.checkRecoveryCode, async ({ caller, body }) => ({
    isCurrent: await isCurrentCode(context.db, caller.id, body.recoveryCode),
  }));
  bind(accountEndpoints.exportData, async (call) => {
    const { name, content } = await exportAccount(context, call);
    return new StreamedFile(name, content);
  });
  bind(accountEndpoints.remove, (call) => deleteOwnAccount(context, call));
}
