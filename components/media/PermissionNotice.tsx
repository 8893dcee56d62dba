import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { Notice } from '../common/Notice';

/** Says that access is denied, with a link to the system's settings where the platform has one. */
export function PermissionNotice({ source }: { source: 'camera' | 'gallery' }): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices().mediaPicker;
  const message = t(`media.denied.${source}`);
  const instruction = t('media.allowInSettings');
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      message={openSettings ? message : `${message} ${instruction}.`}
      action={openSettings && { label: instruction, onPress: () => void openSettings() }}
    />
  );
}
