import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/common/Notice';
import type { Language } from '@/domain/language';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/ServicesContext';

import { DEMO_NOTICE_DISMISSED_KEY } from './demoNoticeKey';

const MESSAGES: Record<Language, string> = {
  en: 'Demonstration data, model-labelled. The products, rates and symptoms are not agronomic advice.',
  es: 'Datos de demostración, etiquetados por un modelo de IA. Los productos, dosis y síntomas no son asesoramiento agronómico.',
  pt: 'Dados de demonstração, rotulados por um modelo de IA. Os produtos, doses e sintomas não são aconselhamento agronómico.',
  fr: 'Données de démonstration, étiquetées par un modèle d’IA. Les produits, doses et symptômes ne sont pas un conseil agronomique.',
};

/** Takes its own row under the screens, so it covers nothing. Once dismissed it stays away. */
export function DemoNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { storage } = useServices();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void storage.getItem(DEMO_NOTICE_DISMISSED_KEY).then((value) => setIsVisible(value === null));
  }, [storage]);

  function dismissNotice(): void {
    setIsVisible(false);
    void storage.setItem(DEMO_NOTICE_DISMISSED_KEY, 'true');
  }

  if (!isVisible) return null;
  return (
    <View className="bg-yellow-tint" style={{ paddingBottom: insets.bottom }}>
      <Notice
        isBanner
        tone="warning"
        message={MESSAGES[language]}
        action={{ label: t('common.close'), onPress: dismissNotice }}
      />
    </View>
  );
}
