import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DocumentResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

interface SafetySheetButtonProps {
  document: DocumentResponse;
  productName: string;
  /** Shows only the icon. */
  isCompact: boolean;
}

/** Opens the safety sheet from the fixed bar, without scrolling to the documents. */
export function SafetySheetButton({
  document,
  productName,
  isCompact,
}: SafetySheetButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const title = `${useLocalize()(document.title)} · ${productName}`;
  return (
    <Pressable
      role="button"
      aria-label={t('products.safetySheet')}
      onPress={() => navigation.navigate('Document', { url: document.fileUrl, title })}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-white px-[13px] active:opacity-60"
    >
      <Icon name="shield-checkmark-outline" size={18} color="red" />
      {!isCompact && (
        <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.5}>
          {t(isNarrow ? 'products.safety' : 'products.safetySheet')}
        </Text>
      )}
    </Pressable>
  );
}
