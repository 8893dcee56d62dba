import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { TabHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';
import { useOfflineSummary } from '../offline/useOfflineSummary';
import { getRoleKey } from '../profile/getRoleKey';
import { RepresentativeCard } from '../representative/RepresentativeCard';

import { FeatureTile } from './FeatureTile';

const FEATURES = [
  { route: 'Weather', art: 'weather' },
  { route: 'Analyses', art: 'services' },
  { route: 'Library', art: 'library' },
  { route: 'News', art: 'news' },
] as const;

function OfflineRow(): ReactElement {
  const navigation = useAppNavigation();
  const { icon, hue, title, detail } = useOfflineSummary();
  return (
    <ListRow
      title={title}
      subtitle={detail}
      leading={<IconTile icon={icon} hue={hue} />}
      onPress={() => navigation.navigate('OfflineContent')}
    />
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);

  return (
    <Screen hasGrid>
      <TabHeader title={t('common.tabs.more')} />
      <ScrollBody className="gap-3 px-gutter pt-1">
        <RepresentativeCard />
        <View className="flex-row flex-wrap gap-3">
          {FEATURES.map(({ route, art }) => (
            <FeatureTile
              key={route}
              art={art}
              label={t(`more.features.${art}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </View>
        <Card className="px-3.5 py-1">
          <ListRow
            title={t('profile.title')}
            subtitle={user ? `${user.name} · ${t(getRoleKey(user))}` : t('more.guest')}
            leading={<IconTile icon="person-outline" hue="slate" />}
            onPress={() => navigation.navigate('Profile')}
          />
          <Divider />
          <OfflineRow />
          <Divider />
          <ListRow
            title={t('about.title')}
            subtitle={t('more.aboutSubtitle')}
            leading={<IconTile icon="information-circle-outline" hue="purple" />}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
