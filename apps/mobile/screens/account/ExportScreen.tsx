import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordProofForm } from '@/components/account/PasswordProofForm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { saveOwnData } from '@/hooks/account/account-actions';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.export' });
  const { goBack, isFocused } = useNavigation();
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
        act={async (proof) => (await saveOwnData(proof)) && isFocused() && goBack()}
      />
    </ScrollPage>
  );
}
