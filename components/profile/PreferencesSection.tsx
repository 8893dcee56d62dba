import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/domain/language';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { UserResponse } from '@/store/api/generated/accountApi';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useLocationLabel } from '../location/useLocationLabel';

import { ConsentSetting } from './ConsentSetting';
import { LanguageSheet } from './LanguageSheet';

export function PreferencesSection({ user }: { user: UserResponse | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const locationLabel = useLocationLabel();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <Section title={t('profile.preferences')}>
      <Card className="px-4 py-1">
        <ListRow
          title={t('location.title')}
          subtitle={locationLabel}
          leading={<IconTile icon="location-outline" hue="primary" />}
          onPress={() => navigation.navigate('LocationSetup')}
        />
        <Divider />
        <ListRow
          title={t('auth.fields.language')}
          subtitle={LANGUAGE_NAMES[language]}
          leading={<IconTile icon="globe-outline" hue="blue" />}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
        {user && <Divider />}
        {user && <ConsentSetting isGiven={user.marketingConsent} />}
      </Card>
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Section>
  );
}
