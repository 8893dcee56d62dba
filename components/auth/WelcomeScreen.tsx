import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LANGUAGE_NAMES } from '@/domain/language';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppDispatch } from '@/store/hooks';
import { guestModeChosen } from '@/store/session/sessionSlice';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Logo } from '../common/Logo';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';
import { LanguageSheet } from '../profile/LanguageSheet';

import { AccountButtons } from './AccountButtons';
import { Landscape } from './Landscape';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <View className="flex-1 bg-primary-tint" style={{ paddingTop: insets.top }}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="w-full max-w-content flex-row flex-wrap items-center gap-2 self-center px-gutter py-3">
          <Logo size={isNarrow ? 36 : 44} />
          <Text variant={isNarrow ? 'heading' : 'subtitle'} weight="extrabold" className="grow">
            Terrafolia
          </Text>
          <Pressable
            role="button"
            aria-label={t('auth.welcome.language', { language: languageName })}
            onPress={() => setIsLanguageSheetVisible(true)}
            className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-white px-3.5 active:opacity-70"
          >
            <Icon name="globe-outline" size={18} />
            <Text weight="semibold">{languageName}</Text>
          </Pressable>
        </View>

        <View className="grow justify-end">
          <View className="max-h-[280px] min-h-32 grow">
            <Landscape foreground="inverse" />
          </View>
        </View>

        <View className="-mt-px bg-inverse" style={{ paddingBottom: insets.bottom + 8 }}>
          <View className="w-full max-w-form gap-3 self-center px-6">
            <Text role="heading" variant={isNarrow ? 'title' : 'display'} color="white">
              {t('auth.welcome.title')}
            </Text>
            <Text color="on-inverse" className="mb-3">
              {t('auth.welcome.message')}
            </Text>
            <AccountButtons isOnDark />
            <Button
              label={t('auth.welcome.browse')}
              variant="linkOnDark"
              isCompact
              onPress={() => dispatch(guestModeChosen())}
            />
          </View>
        </View>
      </ScrollView>
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </View>
  );
}
