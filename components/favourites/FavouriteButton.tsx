import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FavouriteKind } from '@/store/favourites/favouritesSlice';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { AccountButtons } from '../auth/AccountButtons';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { IconButton } from '../common/IconButton';

import { useFavourites } from './useFavourites';

interface FavouriteButtonProps {
  kind: FavouriteKind;
  id: string;
  name: string;
}

export function FavouriteButton({ kind, id, name }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const { favouriteIds, toggleFavourite } = useFavourites(kind);
  const [isInvitationVisible, setIsInvitationVisible] = useState(false);
  const isFavourite = favouriteIds.includes(id);
  const closeInvitation = (): void => setIsInvitationVisible(false);

  return (
    <>
      <IconButton
        icon={isFavourite ? 'star' : 'star-outline'}
        label={t(isFavourite ? 'profile.favourites.remove' : 'profile.favourites.add', { name })}
        surface="white"
        color={isFavourite ? 'star' : 'ink'}
        onPress={() => (user ? toggleFavourite(id) : setIsInvitationVisible(true))}
      />
      <Dialog
        isVisible={isInvitationVisible}
        art="crops"
        title={t('auth.required.favourites.title')}
        message={t('auth.required.favourites.message')}
        onClose={closeInvitation}
      >
        <AccountButtons onBeforeNavigate={closeInvitation} />
        <Button label={t('auth.notNow')} variant="link" onPress={closeInvitation} />
      </Dialog>
    </>
  );
}
