import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { UserResponse } from '@/store/api/generated/accountApi';
import { useAppDispatch } from '@/store/hooks';
import { saveDetails } from '@/store/profile/profileThunks';

import { NameField } from '../auth/fields';
import { ProfessionField } from '../auth/ProfessionField';
import { SubmitButton } from '../auth/SubmitButton';
import { useSubmit } from '../auth/useSubmit';
import type { OverlayProps } from '../common/Overlay';
import { Sheet } from '../common/Sheet';
import { showToast } from '../common/Toast';

interface DetailsSheetProps extends Pick<OverlayProps, 'isVisible' | 'onClose'> {
  user: UserResponse;
}

/** The form outlives the sheet, so closing it by accident loses nothing. */
export function DetailsSheet({ user, ...sheetProps }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({ values: { name: user.name, profession: user.profession } });
  const submission = useSubmit(form, async (values) => {
    await dispatch(saveDetails(values));
    sheetProps.onClose();
    showToast(t('profile.saved'));
  });

  return (
    <Sheet title={t('profile.details')} {...sheetProps}>
      <NameField control={form.control} name="name" returnKeyType="done" />
      {user.role !== 'rep' && (
        <Controller
          control={form.control}
          name="profession"
          render={({ field }) => <ProfessionField value={field.value} onChange={field.onChange} />}
        />
      )}
      <SubmitButton label={t('common.save')} submission={submission} />
    </Sheet>
  );
}
