import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppDispatch } from '@/store/hooks';
import { languageChosen } from '@/store/preferences/preferencesSlice';

import { Icon } from '../common/Icon';
import type { OverlayProps } from '../common/Overlay';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

export function LanguageSheet(props: Pick<OverlayProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();

  function chooseLanguage(language: Language): void {
    dispatch(languageChosen(language));
    props.onClose();
  }

  return (
    <Sheet title={t('auth.fields.language')} {...props}>
      <View role="radiogroup" className="gap-2">
        {LANGUAGES.map((language) => {
          const isSelected = language === currentLanguage;
          return (
            <Pressable
              key={language}
              role="radio"
              aria-label={LANGUAGE_NAMES[language]}
              aria-checked={isSelected}
              onPress={() => chooseLanguage(language)}
              className={`min-h-14 flex-row items-center gap-3 rounded-full pl-2 pr-4 active:opacity-70 ${isSelected ? 'bg-primary-tint' : 'bg-input'}`}
            >
              <View className="h-10 w-10 items-center justify-center rounded-full bg-white">
                <Text variant="small" weight="extrabold" color="primary" allowFontScaling={false}>
                  {language.toUpperCase()}
                </Text>
              </View>
              <Text variant="label" className="flex-1">
                {LANGUAGE_NAMES[language]}
              </Text>
              {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
