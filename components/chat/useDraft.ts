import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { appendDraftText, attachMedia, queueDraft, type LocalMedia } from '@/store/outbox/drafts';
import { attachmentRemoved, draftTextChanged } from '@/store/outbox/outboxSlice';
import { selectDraft } from '@/store/outbox/selectors';
import type { Destination, Draft } from '@/store/outbox/types';

type Props = ScreenProps<'Conversation'>;

interface DraftControls extends Draft {
  /** The limit that the last action broke. */
  errorCode: string | null;
  isAttaching: boolean;
  setText(text: string): void;
  attachFiles(files: LocalMedia[]): Promise<void>;
  removeAttachment(fileName: string): void;
  send(): void;
}

/** The thread's stored draft. It takes in the question and photo of "Ask my representative". */
export function useDraft(senderId: string, destination: Destination): DraftControls {
  const { threadKey } = destination;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Props['navigation']>();
  const { draftText, draftPhotoUri } = useRoute<Props['route']>().params ?? {};
  const draft = useAppSelector((state) => selectDraft(state, threadKey));
  const [errorCode, setErrorCode] = useState<string | null>(null);
  const [isAttaching, setIsAttaching] = useState(false);

  useEffect(() => {
    if (!draftText && !draftPhotoUri) return;
    navigation.setParams({ draftText: undefined, draftPhotoUri: undefined });
    if (draftText) dispatch(appendDraftText(threadKey, draftText));
    if (!draftPhotoUri) return;
    void dispatch(attachMedia(threadKey, [{ type: 'photo', uri: draftPhotoUri }])).then(
      setErrorCode,
    );
  }, [dispatch, draftPhotoUri, draftText, navigation, threadKey]);

  return {
    ...draft,
    errorCode,
    isAttaching,
    setText(text) {
      setErrorCode(null);
      dispatch(draftTextChanged({ threadKey, text }));
    },
    async attachFiles(files) {
      setIsAttaching(true);
      setErrorCode(await dispatch(attachMedia(threadKey, files)));
      setIsAttaching(false);
    },
    removeAttachment(fileName) {
      setErrorCode(null);
      dispatch(attachmentRemoved({ threadKey, fileName }));
    },
    send: () => setErrorCode(dispatch(queueDraft(senderId, destination))),
  };
}
