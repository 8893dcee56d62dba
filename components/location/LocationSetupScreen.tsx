import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useGoBack } from '@/navigation/useGoBack';
import { useListRegionsQuery } from '@/store/api/generated/publicApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { locationSetupSkipped, selectLocation } from '@/store/location/locationSlice';
import { guestModeLeft, selectIsGuest } from '@/store/session/sessionSlice';

import { showToast } from '../common/Toast';

import { LocationIntro } from './LocationIntro';
import { NearestRegionDialog } from './NearestRegionDialog';
import { RegionPicker } from './RegionPicker';
import { useLocationSetup } from './useLocationSetup';

/** A stage of the first launch, inside Main, and also a route of its own for later changes. */
export function LocationSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const regionsQuery = useListRegionsQuery();
  const isGuest = useAppSelector(selectIsGuest);
  const isFirstLaunch = useRoute().name === 'Main';
  const hasLocation = useAppSelector(selectLocation) !== null;
  const [isPickerVisible, setIsPickerVisible] = useState(hasLocation);
  const [hasIntro] = useState(!hasLocation);

  const setup = useLocationSetup({
    onManualChoiceNeeded: () => setIsPickerVisible(true),
    onSaved: () => {
      if (isFirstLaunch) return;
      showToast(t('location.saved'));
      goBack();
    },
  });

  // Neither stage of the first launch is a route, so Android's back button needs a handler.
  useFocusEffect(
    useCallback(() => {
      if (!isFirstLaunch || !(isPickerVisible || isGuest)) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (isPickerVisible) setIsPickerVisible(false);
        else dispatch(guestModeLeft());
        return true;
      });
      return () => subscription.remove();
    }, [dispatch, isFirstLaunch, isGuest, isPickerVisible]),
  );

  const leaveFirstLaunch = isGuest ? () => dispatch(guestModeLeft()) : undefined;

  return (
    <>
      {isPickerVisible ? (
        <RegionPicker
          setup={setup}
          regionsQuery={regionsQuery}
          onBack={hasIntro ? () => setIsPickerVisible(false) : goBack}
          onSkip={isFirstLaunch ? () => dispatch(locationSetupSkipped()) : undefined}
        />
      ) : (
        <LocationIntro
          setup={setup}
          onChooseManually={() => setIsPickerVisible(true)}
          onBack={isFirstLaunch ? leaveFirstLaunch : goBack}
        />
      )}
      <NearestRegionDialog setup={setup} regions={regionsQuery.currentData} />
    </>
  );
}
