import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import type { ScreenProps } from '@/navigation/routes';
import { usePageTitle } from '@/navigation/usePageTitle';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>): ReactElement {
  const { t } = useTranslation();
  usePageTitle(t('common.notFound.title'));
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          art="identifier"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button
            label={t('common.notFound.action')}
            onPress={() => navigation.popTo('Main', { screen: 'Home' })}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
