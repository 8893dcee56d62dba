import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

import { ContactActions } from './ContactActions';
import { ContactSummary, SummaryRow } from './ContactSummary';
import { InboxCard } from './InboxCard';
import { UnreadBadge } from './UnreadBadge';
import { useIsRepresentative } from './useIsRepresentative';
import { useRegionContact } from './useRegionContact';
import { useUnreadCounts } from './useUnreadCounts';

/** The card at the top of More. A representative's own account gets the inbox instead. */
export function RepresentativeCard(): ReactElement {
  const isRepresentative = useIsRepresentative();
  const location = useAppSelector(selectLocation);
  if (isRepresentative) return <InboxCard />;
  return location ? <ContactCard /> : <MissingLocationCard />;
}

function ContactCard(): ReactElement {
  const navigation = useAppNavigation();
  const query = useRegionContact();
  const { otherCount } = useUnreadCounts();
  return (
    <Card className="gap-3 p-3.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Representative')}
        className="flex-row items-center gap-2 active:opacity-60"
      >
        <ContactSummary query={query} />
        <UnreadBadge count={otherCount} />
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Pressable>
      <ContactActions />
    </Card>
  );
}

export function MissingLocationCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row">
        <SummaryRow
          caption={t('representative.location.message')}
          name={t('representative.location.title')}
        />
      </View>
      <Button
        label={t('representative.location.action')}
        icon="location-outline"
        isCompact
        onPress={() => navigation.navigate('LocationSetup')}
      />
    </Card>
  );
}
