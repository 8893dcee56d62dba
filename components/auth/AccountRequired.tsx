import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/session/sessionSlice';

import { EmptyState } from '../common/EmptyState';
import { ScrollBody } from '../common/ScrollBody';

import { AccountButtons } from './AccountButtons';

const ART_BY_FEATURE = {
  favourites: 'crops',
  messages: 'messages',
  visits: 'tractor',
  alerts: 'news',
} as const;

interface AccountRequiredProps {
  feature: keyof typeof ART_BY_FEATURE;
  children: ReactNode;
}

/** Renders `children` for a signed-in user, and invites anyone else to register. */
export function AccountRequired({ feature, children }: AccountRequiredProps): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  if (user) return <>{children}</>;

  return (
    <ScrollBody className="">
      <EmptyState
        art={ART_BY_FEATURE[feature]}
        title={t(`auth.required.${feature}.title`)}
        message={t(`auth.required.${feature}.message`)}
      >
        <AccountButtons />
      </EmptyState>
    </ScrollBody>
  );
}
