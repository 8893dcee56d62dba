import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../../common/Icon';
import { Sheet } from '../../common/Sheet';
import { DisorderLabel } from '../DisorderLabel';
import { DisorderThumbnail } from '../DisorderThumbnail';

interface DisorderSheetProps {
  disorders: DisorderResponse[];
  /** The sheet is visible while this is set. */
  selectedId?: string;
  onChoose: (disorderId: string) => void;
  onClose: () => void;
}

export function DisorderSheet({
  disorders,
  selectedId,
  onChoose,
  onClose,
}: DisorderSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('disorders.compare.choose');
  return (
    <Sheet title={title} isVisible={selectedId !== undefined} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="-mx-2">
        {disorders.map((disorder) => {
          const isSelected = disorder.id === selectedId;
          return (
            <Pressable
              key={disorder.id}
              role="radio"

              aria-checked={isSelected}
              onPress={() => onChoose(disorder.id)}
              className={`flex-row items-center gap-3 rounded-card py-2 pl-2 pr-4 active:opacity-60 ${isSelected ? 'bg-primary-tint' : 'bg-white'}`}
            >
              <DisorderThumbnail disorder={disorder} className="h-16 w-16 rounded-tile" />
              <DisorderLabel disorder={disorder} />
              {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
