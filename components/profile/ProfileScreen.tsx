import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { AccountInvitation } from '../auth/AccountInvitation';
import { SessionExpiredBanner } from '../auth/SessionExpiredBanner';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';

import { AccountSection } from './AccountSection';
import { FavouritesSection } from './FavouritesSection';
import { IdentityCard } from './IdentityCard';
import { PreferencesSection } from './PreferencesSection';
import { SignOutDialog } from './SignOutDialog';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      <SessionExpiredBanner />
      <ScrollBody className="gap-3 px-gutter pt-2">
        {user ? (
          <IdentityCard user={user} />
        ) : (
          <AccountInvitation
            hasLandscape
            title={t('profile.guest.title')}
            message={t('profile.guest.message')}
          />
        )}
        {user && <FavouritesSection />}
        <PreferencesSection user={user} />
        {user && <AccountSection onSignOut={() => setIsSignOutVisible(true)} />}
      </ScrollBody>
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
