import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordProofForm } from '@/components/account/PasswordProofForm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { saveOwnData } from '@/hooks/account/account-actions';
import { useLeaveScreen } from '@/hooks/use-leave-screen';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.export' });
  const leave = useLeaveScreen();
  return (
    <ScrollPage>
      <ListGroup title={t('holds')}>
        <ListRow glyph="account-outline" label={t('records')} />
        <ListRow glyph="image-multiple-outline" label={t('media')} />
        <ListRow glyph="walk" label={t('walks')} />
      </ListGroup>
      <PasswordProofForm
        footer={t('footer')}
        label={t('button')}
        act={async (proof) => (await saveOwnData(proof)) && leave()}
      />
    </ScrollPage>
  );
}
