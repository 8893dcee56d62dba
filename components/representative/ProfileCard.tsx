import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLocalize } from '@/i18n/useLanguage';
import type { RegionContactResponse } from '@/store/api/generated/publicApi';
import { colors } from '@/theme';

import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Logo } from '../common/Logo';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

const PHOTO_SIZE = 88;

interface ProfileCardProps {
  contact: RegionContactResponse;
  /** The ways to get in touch. */
  children: ReactNode;
}

/** The region's representative, or the supplier's team when there is none. */
export function ProfileCard({ contact, children }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const region = useLocalize()(contact.regionName);
  const { representative } = contact;
  const vacancy = region
    ? t('representative.card.noneInRegion', { region })
    : t('representative.card.none');

  return (
    <Card className="">
      <Hills />
      <View className="-mt-14 items-center gap-1 px-4 pb-4">
        <View className="rounded-full bg-white p-1">
          {representative ? (
            <Avatar
              name={representative.name}
              photoUrl={representative.photoUrl}
              hue="purple"
              size={PHOTO_SIZE}
            />
          ) : (
            <Logo size={PHOTO_SIZE} />
          )}
        </View>
        <Text role="heading" variant="subtitle" className="text-center">
          {representative?.name ?? t('representative.team')}
        </Text>
        <Text color="secondary" className="text-center">
          {representative ? representative.jobTitle || t('representative.role') : vacancy}
        </Text>
        {representative && (
          <View className="mt-1 max-w-full">
            <Tag label={region} icon="location" hue="primary" />
          </View>
        )}
        {children ? <View className="mt-3 gap-3 self-stretch">{children}</View> : null}
      </View>
    </Card>
  );
}

function Hills(): ReactElement {
  return (
    <View aria-hidden className="h-24 overflow-hidden rounded-t-card bg-primary-tint">
      <Svg width="100%" height="100%" viewBox="0 0 350 96" preserveAspectRatio="xMidYMid slice">
        <Circle cx={278} cy={40} r={22} fill={colors.sun} />
        <Path d="M0 48C60 24 120 34 190 52S300 68 350 46V96H0Z" fill={colors['accent-soft']} />
        <Path d="M0 80C80 58 220 58 350 78V96H0Z" fill={colors.accent} />
        <Path d="M56 28v14M82 26v15" stroke={colors.inverse} strokeWidth={2.5} />
        <Circle cx={56} cy={27} r={6} fill={colors.inverse} />
        <Circle cx={82} cy={24} r={8} fill={colors.inverse} />
      </Svg>
    </View>
  );
}
