import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { UserResponse } from '@/store/api/generated/accountApi';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useLocationLabel } from '../location/useLocationLabel';

import { ConsentSetting } from './ConsentSetting';
import { LanguageRow } from './LanguageRow';

export function PreferencesSection({ user }: { user: UserResponse | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const locationLabel = useLocationLabel();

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
        <LanguageRow />
        {user && <Divider />}
        {user && <ConsentSetting isGiven={user.marketingConsent} />}
      </Card>
    </Section>
  );
}
