import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../common/CountBadge';

/** A count of unread messages that screen readers announce in full. */
export function UnreadBadge({
  count,
  className,
}: {
  count: number;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('representative.unread', { count })}
      className={`pointer-events-none ${className ?? ''}`}
    >
      <CountBadge count={count} />
    </View>
  );
}
