import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/domain/language';
import { useLanguage } from '@/i18n/useLanguage';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

import { LanguageSheet } from './LanguageSheet';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={t('auth.fields.language')}
        subtitle={LANGUAGE_NAMES[language]}
        leading={<IconTile icon="globe-outline" hue="blue" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
