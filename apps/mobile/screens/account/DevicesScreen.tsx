import type { Device } from '@pet-friends/contracts/auth';
import { LIMITS } from '@pet-friends/core/limits';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { signOutDevices, useDevices } from '@/hooks/account/use-devices';
import { dateText } from '@/lib/format';
import { askToConfirm } from '@/stores/question-store';
import { showFailure } from '@/stores/toast-store';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.devices' });
  const query = useDevices();
  const { mutate, isPending } = useMutation({ mutationFn: signOutDevices, onError: showFailure });

  const nameOf = ({ browser, system }: Device): string =>
    browser && system ? t('browserOn', { browser, system }) : (browser ?? system ?? t('unknown'));

  async function confirm(device?: Device): Promise<void> {
    const title = device ? t('question', { name: nameOf(device) }) : t('questionForAll');
    if (await askToConfirm({ title, confirmLabel: t('signOut'), isDestructive: true }))
      mutate(device?.id);
  }

  return (
    <QueryView query={query}>
      {(devices) => (
        <ScrollPage>
          <ListGroup footer={t('footer', { days: LIMITS.unusedTokenDays })}>
            {devices.map((device) => (
              <ListRow
                key={device.id}
                label={nameOf(device)}
                detail={
                  device.isThisOne
                    ? t('thisOne')
                    : t('dates', {
                        since: dateText(device.signedInAt),
                        last: dateText(device.lastUsedAt),
                      })
                }
                trailing={
                  !device.isThisOne && (
                    <ActionButton
                      look="plain"
                      tone="red"
                      isCompact
                      label={t('signOut')}
                      spokenLabel={t('signOutSpoken', { name: nameOf(device) })}
                      isDisabled={isPending}
                      onPress={() => confirm(device)}
                    />
                  )
                }
              />
            ))}
          </ListGroup>
          {devices.length > 1 && (
            <ActionButton
              look="quiet"
              tone="red"
              label={t('signOutAll')}
              isDisabled={isPending}
              onPress={confirm}
            />
          )}
        </ScrollPage>
      )}
    </QueryView>
  );
}
