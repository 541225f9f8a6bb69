import { DISTANCE_UNITS } from '@pet-friends/core/distance-text';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useOperatorSettings } from '@/hooks/use-operator-settings';
import { distanceUnit } from '@/lib/format';
import { THEME_CHOICES, usePreferences } from '@/stores/preference-store';
import { space } from '@/theme/tokens';

function Paragraph({ title, text }: { title: string; text?: string | null }): ReactNode {
  if (!text) return null;
  return (
    <ListGroup title={title}>
      <AppText selectable variant="detail" style={{ padding: space.lg }}>
        {text}
      </AppText>
    </ListGroup>
  );
}

export function PreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const chosenTheme = usePreferences(({ theme }) => theme);
  const { operatorContact, houseRules } = useOperatorSettings();
  return (
    <ScrollPage>
      <ListGroup title={t('settings.theme')}>
        {THEME_CHOICES.map((theme) => (
          <ListRow
            key={theme}
            label={t(`settings.themes.${theme}`)}
            isChosen={theme === chosenTheme}
            onPress={() => usePreferences.setState({ theme })}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.unit')}>
        {DISTANCE_UNITS.map((unit) => (
          <ListRow
            key={unit}
            label={t(`settings.units.${unit}`)}
            isChosen={unit === distanceUnit()}
            onPress={() => usePreferences.setState({ unit })}
          />
        ))}
      </ListGroup>
      <Paragraph title={t('settings.contact')} text={operatorContact} />
      <Paragraph title={t('settings.houseRules')} text={houseRules} />
      <ListGroup title={t('settings.about')}>
        <ListRow label={t('settings.version')} value={Constants.expoConfig?.version} />
      </ListGroup>
    </ScrollPage>
  );
}
