import Constants from 'expo-constants';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { InfoRow } from '../common/InfoRow';
import { ListRow } from '../common/ListRow';
import { Logo } from '../common/Logo';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const PRIVACY_TOPICS = [
  { key: 'stored', icon: 'person-outline', hue: 'slate' },
  { key: 'shared', icon: 'lock-closed-outline', hue: 'green' },
  { key: 'services', icon: 'git-network-outline', hue: 'blue' },
  { key: 'control', icon: 'options-outline', hue: 'purple' },
] as const;

const CREDITS = [
  { key: 'weather', name: 'Open-Meteo.com', licence: 'CC BY 4.0', url: 'https://open-meteo.com' },
  { key: 'places', name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    key: 'art',
    name: 'Noto Emoji, Google',
    licence: 'Apache 2.0',
    url: 'https://github.com/googlefonts/noto-emoji',
  },
  { key: 'icons', name: 'Ionicons', licence: 'MIT', url: 'https://ionic.io/ionicons' },
  {
    key: 'font',
    name: 'Plus Jakarta Sans, Tokotype',
    licence: 'OFL 1.1',
    url: 'https://github.com/tokotype/PlusJakartaSans',
  },
  {
    key: 'pdf',
    name: 'PDF.js, Mozilla',
    licence: 'Apache 2.0',
    url: 'https://mozilla.github.io/pdf.js',
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollBody>
        <View className="items-center gap-1 rounded-card bg-primary-tint p-5">
          <Logo size={72} />
          <Text variant="title" className="mt-1">
            Terrafolia
          </Text>
          <Text variant="caption" weight="bold" color="primary-strong">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
          <Text variant="caption" color="secondary" className="mt-1 text-center">
            {t('about.disclaimer')}
          </Text>
        </View>
        <Section title={t('about.privacy.title')}>
          <Card className="gap-4 p-4">
            {PRIVACY_TOPICS.map(({ key, ...tile }) => (
              <InfoRow
                key={key}
                {...tile}
                title={t(`about.privacy.${key}.title`)}
                text={t(`about.privacy.${key}.text`)}
              />
            ))}
          </Card>
        </Section>
        <Section title={t('about.credits.title')}>
          <Card className="px-4 py-1">
            {CREDITS.map(({ key, name, licence, url }, index) => (
              <Fragment key={key}>
                {index > 0 && <Divider />}
                <ListRow
                  title={name}
                  subtitle={`${t(`about.credits.${key}`)} · ${licence}`}
                  trailing={<Icon name="open-outline" size={18} color="secondary" />}
                  onPress={() => void Linking.openURL(url)}
                />
              </Fragment>
            ))}
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
