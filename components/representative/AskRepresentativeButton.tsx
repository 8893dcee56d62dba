import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../common/Button';
import { useIsNarrow } from '../common/useIsNarrow';

export function AskRepresentativeButton(
  props: Pick<ButtonProps, 'onPress' | 'variant' | 'className'>,
): ReactElement {
  const { t } = useTranslation();
  const icon = useIsNarrow() ? undefined : 'chatbubble-outline';
  return <Button label={t('recommendations.ask')} icon={icon} {...props} />;
}
