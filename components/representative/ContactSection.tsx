import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RegionContactResponse } from '@/store/api/generated/publicApi';
import type { Query } from '@/store/api/queries';
import { useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';
import { selectUser } from '@/store/session/sessionSlice';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';

import { ContactActions } from './ContactActions';
import { ContactSummary } from './ContactSummary';
import { GeneralContactForm } from './GeneralContactForm';
import { ProfileCard } from './ProfileCard';
import { MissingLocationCard } from './RepresentativeCard';

/** The top of My Representative. Messages can be written even when `query` has failed. */
export function ContactSection({ query }: { query: Query<RegionContactResponse> }): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const location = useAppSelector(selectLocation);
  const contact = query.currentData;

  if (!location) return <MissingLocationCard />;
  if (contact) {
    return (
      <ProfileCard contact={contact}>
        {user && (contact.representative ? <ContactActions /> : <GeneralContactForm user={user} />)}
      </ProfileCard>
    );
  }
  if (!query.error || query.isFetching) {
    return (
      <View className="-mx-gutter -my-2">
        <Skeleton rowCount={1} rowHeight={290} />
      </View>
    );
  }
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row">
        <ContactSummary query={query} />
      </View>
      {user && <ContactActions />}
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="link"
        isCompact
        onPress={() => query.refetch()}
      />
    </Card>
  );
}
