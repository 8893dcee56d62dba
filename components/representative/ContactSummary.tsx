import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { getErrorCode } from '@/store/api/errors';
import type { RegionContactResponse } from '@/store/api/generated/publicApi';
import type { Query } from '@/store/api/queries';

import { Avatar } from '../common/Avatar';
import { Logo } from '../common/Logo';
import { Text } from '../common/Text';

const AVATAR_SIZE = 52;

interface SummaryRowProps {
  avatar?: ReactElement;
  caption: string;
  name: string;
}

export function SummaryRow({
  avatar = <Avatar hue="purple" size={AVATAR_SIZE} />,
  caption,
  name,
}: SummaryRowProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      {avatar}
      <View className="flex-1">
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {caption}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
      </View>
    </View>
  );
}

/** Who receives the user's messages and visit requests, in one row for every state of `query`. */
export function ContactSummary({ query }: { query: Query<RegionContactResponse> }): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { currentData: contact, error } = query;

  if (!contact) {
    const failure = getErrorCode(error) === 'network_error' ? 'offline' : 'failed';
    const caption = error ? t(`representative.card.${failure}`) : t('common.loading');
    return <SummaryRow caption={caption} name={t('representative.title')} />;
  }

  const region = localize(contact.regionName);
  if (!contact.representative) {
    return (
      <SummaryRow
        avatar={<Logo size={AVATAR_SIZE} />}
        caption={
          region ? t('representative.card.noneInRegion', { region }) : t('representative.card.none')
        }
        name={t('representative.team')}
      />
    );
  }

  const { name, photoUrl } = contact.representative;
  return (
    <SummaryRow
      avatar={<Avatar name={name} photoUrl={photoUrl} hue="purple" size={AVATAR_SIZE} />}
      caption={t('representative.card.inRegion', { region })}
      name={name}
    />
  );
}
