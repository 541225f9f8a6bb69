import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { dropCode } from '@/stores/recovery-code-store';
import { holdTaps } from '@/stores/tap-store';
import { showToast } from '@/stores/toast-store';
import { space } from '@/theme/tokens';

export function RecoveryCodeCard({
  code,
  onSaved,
}: {
  code: string;
  onSaved?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  async function copy(): Promise<void> {
    if (await setStringAsync(code).catch(() => false)) setIsCopied(true);
    else showToast(t('account.code.copyFailed'));
  }
  function confirmSaved(): void {
    holdTaps();
    onSaved?.();
    dropCode();
  }
  return (
    <ListGroup title={t('account.code.label')} footer={t('account.code.footer')}>
      <View style={styles.row}>
        <AppText selectable variant="detail" strong style={styles.code}>
          {code}
        </AppText>
        <ActionButton
          look="plain"
          isCompact
          tone={isCopied ? 'green' : 'blue'}
          label={t(isCopied ? 'account.code.copied' : 'account.code.copy')}
          spokenLabel={t(isCopied ? 'account.code.copied' : 'account.code.copySpoken')}
          onPress={copy}
        />
      </View>
      <ActionButton
        look="plain"
        glyph="check"
        label={t('account.code.saved')}
        onPress={confirmSaved}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  code: { flex: 1, fontVariant: ['tabular-nums'] },
});
