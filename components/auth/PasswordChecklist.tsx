import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkPassword, PASSWORD_RULES } from '@/domain/credentials';

import { Tag } from '../common/Tag';

export function PasswordChecklist({ password }: { password: string }): ReactElement {
  const { t } = useTranslation();
  const results = checkPassword(password);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {PASSWORD_RULES.map((rule) => (
        <Tag
          key={rule}
          label={t(`auth.passwordRules.${rule}`)}
          hue={results[rule] ? 'primary' : 'grey'}
          icon={results[rule] ? 'checkmark-circle' : 'ellipse-outline'}
        />
      ))}
    </View>
  );
}
