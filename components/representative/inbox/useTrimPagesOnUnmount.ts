import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { chatApi } from '@/store/chat/chatApi';

/** RootState does not know the endpoint that `chatApi` injects. */
type ChatState = { accountApi: ReturnType<typeof chatApi.reducer> };

const RETAINED_PAGE_COUNT = 3;

/** Each refresh refetches every cached page, so a long scroll must not outlast the list. */
export function useTrimPagesOnUnmount(): void {
  const dispatch = useDispatch<ThunkDispatch<ChatState, unknown, UnknownAction>>();
  useEffect(
    () => () => {
      dispatch(
        chatApi.util.updateQueryData(
          'listConversationPages',
          undefined,
          ({ pages, pageParams }) => {
            pages.splice(RETAINED_PAGE_COUNT);
            pageParams.splice(RETAINED_PAGE_COUNT);
          },
        ),
      );
    },
    [dispatch],
  );
}
