import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { parsePushData } from '@/domain/pushData';
import type { StackParamList } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/ServicesContext';
import { alertsApi } from '@/store/alerts/alertsApi';
import { useAppDispatch } from '@/store/hooks';
import { newsApi } from '@/store/news/newsApi';

/** Opens what a tapped push is about, and refreshes the lists when an alert arrives. */
export function usePushNavigation(): void {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    function isConversationOpen(conversationId: string): boolean {
      const route = navigation.getState()?.routes.at(-1);
      const params = route?.params as StackParamList['Conversation'];
      return route?.name === 'Conversation' && params?.conversationId === conversationId;
    }

    return notifications.subscribe({
      onReceive(data) {
        const push = parsePushData(data);
        if (push?.type === 'message') return !isConversationOpen(push.conversationId);
        dispatch(alertsApi.util.invalidateTags(['Alerts']));
        dispatch(newsApi.util.invalidateTags(['News']));
        return true;
      },
      onTap(data) {
        const push = parsePushData(data);
        if (push?.type === 'news') {
          navigation.dispatch(StackActions.push('NewsItem', { newsItemId: push.newsItemId }));
        } else if (push && !isConversationOpen(push.conversationId)) {
          const { conversationId } = push;
          navigation.dispatch(StackActions.push('Conversation', { conversationId }));
        }
      },
    });
  }, [notifications, navigation, dispatch]);
}
