import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useErrorMessage } from '@/i18n/useErrorMessage';
import { useAppDispatch } from '@/store/hooks';
import { saveDetails } from '@/store/profile/profileThunks';

import { Notice } from '../common/Notice';

import { ConsentRow } from './ConsentRow';

/** Shows the new value while it is saved, and the stored one again if saving fails. */
export function ConsentSetting({ isGiven }: { isGiven: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function saveConsent(marketingConsent: boolean): Promise<void> {
    setPendingValue(marketingConsent);
    setError(null);
    await dispatch(saveDetails({ marketingConsent })).catch(setError);
    setPendingValue(null);
  }

  return (
    <>
      <ConsentRow
        value={pendingValue ?? isGiven}
        isDisabled={pendingValue !== null}
        onChange={saveConsent}
      />
      {error !== null && (
        <View className="pb-3">
          <Notice tone="error" message={getErrorMessage(error)} />
        </View>
      )}
    </>
  );
}
