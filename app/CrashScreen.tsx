import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';

export function CrashScreen({ onRecover }: { onRecover: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          art="tractor"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.crash.action')} onPress={onRecover} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
