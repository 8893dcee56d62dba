import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { favouriteChanged, type FavouriteKind } from '@/store/favourites/favouritesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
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
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUser) !== null;
  const { favouriteIds, toggleFavourite } = useFavourites(kind);
  const [isInvitationVisible, setIsInvitationVisible] = useState(false);
  const isFavourite = favouriteIds.includes(id);
  const closeInvitation = (): void => setIsInvitationVisible(false);

  // A guest who accepts the invitation and returns with an account gets the favourite.
  const isPending = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isPending.current && isSignedIn)
        dispatch(favouriteChanged({ kind, id, isFavourite: true }));
      isPending.current = false;
    }, [dispatch, id, isSignedIn, kind]),
  );

  function acceptInvitation(): void {
    isPending.current = true;
    closeInvitation();
  }

  return (
    <>
      <IconButton
        icon={isFavourite ? 'star' : 'star-outline'}
        label={t(isFavourite ? 'profile.favourites.remove' : 'profile.favourites.add', { name })}
        surface="white"
        color={isFavourite ? 'star' : 'ink'}
        onPress={() => (isSignedIn ? toggleFavourite(id) : setIsInvitationVisible(true))}
      />
      <Dialog
        isVisible={isInvitationVisible}
        art="crops"
        title={t('auth.required.favourites.title')}
        message={t('auth.required.favourites.message')}
        onClose={closeInvitation}
      >
        <AccountButtons onBeforeNavigate={acceptInvitation} />
        <Button label={t('auth.notNow')} variant="link" onPress={closeInvitation} />
      </Dialog>
    </>
  );
}
