import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function AccountSection({ onSignOut }: { onSignOut: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('profile.account')}>
      <Card className="px-4 py-1">
        <ListRow
          title={t('profile.password.title')}
          leading={<IconTile icon="key-outline" hue="yellow" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Divider />
        <ListRow
          title={t('profile.signOut.action')}
          leading={<IconTile icon="log-out-outline" hue="slate" />}
          trailing={null}
          onPress={onSignOut}
        />
        <Divider />
        <ListRow
          title={t('profile.delete.title')}
          leading={<IconTile icon="trash-outline" hue="red" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Section>
  );
}
