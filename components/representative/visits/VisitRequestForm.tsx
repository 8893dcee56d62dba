import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Notice } from '../../common/Notice';
import { ScrollBody } from '../../common/ScrollBody';
import { Text } from '../../common/Text';
import { TextField } from '../../common/TextField';
import { showToast } from '../../common/Toast';
import { ContactSummary } from '../ContactSummary';
import { useRegionContact } from '../useRegionContact';

import { useVisitRequestForm } from './useVisitRequestForm';
import { VisitDateField } from './VisitDateField';

export function VisitRequestForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contactQuery = useRegionContact();
  const { draft, errors, isSending, changeDraft, sendRequest } = useVisitRequestForm(() => {
    showToast(t('representative.request.sent'));
    if (navigation.isFocused()) navigation.popTo('Representative');
  });

  return (
    <ScrollBody>
      <Card className="flex-row p-3.5">
        <ContactSummary query={contactQuery} />
      </Card>
      <VisitDateField
        label={t('representative.request.date')}
        value={draft.preferredDate}
        error={errors.date}
        onChange={(preferredDate) => changeDraft({ preferredDate })}
      />
      <TextField
        label={t('representative.request.note')}
        placeholder={t('representative.request.notePlaceholder')}
        hint={t('representative.request.noteHint')}
        multiline
        value={draft.note}
        error={errors.note}
        onChangeText={(note) => changeDraft({ note })}
      />
      <View className="grow justify-end gap-3">
        {errors.request ? (
          <Notice
            tone="error"
            message={t('representative.request.failed', { reason: errors.request })}
          />
        ) : (
          <Text variant="caption" color="secondary" className="text-center">
            {t('representative.request.hint')}
          </Text>
        )}
        <Button
          label={t('representative.request.send')}
          variant="gradient"
          isLoading={isSending}
          isDisabled={Boolean(errors.date ?? errors.note)}
          onPress={sendRequest}
        />
      </View>
    </ScrollBody>
  );
}
