import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import type { CropResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { CropImage } from '../crops/CropImage';
import { getCropTint } from '../crops/getCropTint';

import { CropChooser } from './CropChooser';

interface CropSwitcherProps {
  crop: CropResponse;
  onChoose: (cropId: string) => void;
}

/** A pill with the current crop, which opens the crop chooser. */
export function CropSwitcher({ crop, onChoose }: CropSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const name = useLocalize()(crop.name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('disorders.crops.change', { crop: name })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1.5 rounded-full px-3 active:opacity-70"
        style={{ backgroundColor: getCropTint(crop) }}
      >
        <CropImage crop={crop} size={28} />
        <Text weight="semibold" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Pressable>
      <Sheet
        title={t('disorders.crops.choose')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <CropChooser
          selectedCropId={crop.id}
          onChoose={(cropId) => {
            setIsOpen(false);
            onChoose(cropId);
          }}
        />
      </Sheet>
    </>
  );
}
