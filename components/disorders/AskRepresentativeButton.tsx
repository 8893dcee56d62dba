import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../common/Button';
import { useIsNarrow } from '../common/useIsNarrow';

export function AskRepresentativeButton(
  props: Pick<ButtonProps, 'onPress' | 'variant'>,
): ReactElement {
  const { t } = useTranslation();
  const icon = useIsNarrow() ? undefined : 'chatbubble-ellipses-outline';
  return <Button label={t('disorders.ask')} icon={icon} {...props} />;
}
