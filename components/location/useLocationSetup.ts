import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n/useErrorMessage';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { locationSaved, type SavedLocation } from '@/store/location/locationSlice';
import { resolvePosition, type LocationCandidate } from '@/store/location/locationThunks';

export interface LocationSetup {
  isLocating: boolean;
  /** Why the device's position was not used. */
  failure: { message: string; isDenied: boolean } | null;
  /** A `nearest` match that waits for the user's answer. */
  unconfirmedCandidate: LocationCandidate | null;
  locateDevice: () => Promise<void>;
  chooseCandidate: (candidate: LocationCandidate) => void;
  dismissCandidate: () => void;
  saveLocation: (location: SavedLocation) => void;
}

interface LocationSetupCallbacks {
  onSaved: () => void;
  /** The device's position gave no region that the user accepts. */
  onManualChoiceNeeded: () => void;
}

export function useLocationSetup({
  onSaved,
  onManualChoiceNeeded,
}: LocationSetupCallbacks): LocationSetup {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { geolocation } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationSetup['failure']>(null);
  const [unconfirmedCandidate, setUnconfirmedCandidate] = useState<LocationCandidate | null>(null);

  // A slow position must not replace what the user picked, or left, in the meantime.
  const isFinished = useRef(false);
  useEffect(() => {
    isFinished.current = false;
    return () => {
      isFinished.current = true;
    };
  }, []);

  function saveLocation(location: SavedLocation): void {
    if (isFinished.current) return;
    isFinished.current = true;
    setUnconfirmedCandidate(null);
    dispatch(locationSaved(location));
    onSaved();
  }

  function chooseCandidate(candidate: LocationCandidate): void {
    if (candidate.matchType === 'nearest') setUnconfirmedCandidate(candidate);
    else saveLocation(candidate.location);
  }

  function dismissCandidate(): void {
    setUnconfirmedCandidate(null);
    onManualChoiceNeeded();
  }

  function reportFailure(message: string, isDenied = false): void {
    setFailure({ message, isDenied });
    onManualChoiceNeeded();
  }

  async function locateDevice(): Promise<void> {
    if (isLocating) return;
    setIsLocating(true);
    setFailure(null);
    const result = await geolocation.requestPosition();
    if (result.status === 'found') {
      await dispatch(resolvePosition(result.coordinates)).then(chooseCandidate, (error) =>
        reportFailure(getErrorMessage(error)),
      );
    } else {
      reportFailure(t(`location.${result.status}`), result.status === 'denied');
    }
    setIsLocating(false);
  }

  return {
    isLocating,
    failure,
    unconfirmedCandidate,
    locateDevice,
    chooseCandidate,
    dismissCandidate,
    saveLocation,
  };
}
