import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '../common/Section';

interface TruncatedSectionProps {
  title: string;
  /** How many children show until "See all" is pressed. */
  limit: number;
  className?: string;
  children: ReactElement[];
}

/** Without children, the whole section is left out. */
export function TruncatedSection({
  title,
  limit,
  className,
  children,
}: TruncatedSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (children.length === 0) return null;
  const label = isExpanded ? t('products.seeFewer') : `${t('common.seeAll')} (${children.length})`;
  const action = { label, onPress: () => setIsExpanded(!isExpanded) };
  return (
    <Section title={title} action={children.length > limit ? action : undefined}>
      <View className={className}>{isExpanded ? children : children.slice(0, limit)}</View>
    </Section>
  );
}
