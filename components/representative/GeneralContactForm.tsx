import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { UserResponse } from '@/store/api/generated/accountApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';
import { queueDraft } from '@/store/outbox/drafts';
import { draftTextChanged } from '@/store/outbox/outboxSlice';
import { selectDraft } from '@/store/outbox/selectors';

import { buildDestination } from '../chat/destination';
import { useChatErrorMessage } from '../chat/useChatErrorMessage';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

/** Writes to the default inbox through the outbox, and shares that thread's stored draft. */
export function GeneralContactForm({ user }: { user: UserResponse }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const getChatErrorMessage = useChatErrorMessage();
  const regionId = useAppSelector(selectLocation)?.regionId ?? null;
  const destination = buildDestination(user, regionId, null);
  const { text } = useAppSelector((state) => selectDraft(state, destination.threadKey));
  const [errorCode, setErrorCode] = useState<string | null>(null);

  function changeText(newText: string): void {
    setErrorCode(null);
    dispatch(draftTextChanged({ threadKey: destination.threadKey, text: newText }));
  }

  function sendMessage(): void {
    const violation = dispatch(queueDraft(user.id, destination));
    setErrorCode(violation);
    if (!violation) navigation.navigate('Conversation');
  }

  const error =
    errorCode === 'message_empty'
      ? t('representative.contact.empty')
      : errorCode && getChatErrorMessage(errorCode);
  return (
    <>
      <TextField
        label={t('representative.contact.label')}
        placeholder={t('representative.contact.placeholder')}
        hint={t('representative.contact.intro')}
        multiline
        value={text}
        error={error ?? undefined}
        onChangeText={changeText}
      />
      <Button label={t('representative.contact.send')} icon="send" onPress={sendMessage} />
      <Button
        label={t('representative.requestVisit')}
        variant="outline"
        onPress={() => navigation.navigate('RequestVisit')}
      />
    </>
  );
}
