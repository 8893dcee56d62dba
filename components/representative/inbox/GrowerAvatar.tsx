import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CropResponse } from '@/store/api/generated/publicApi';
import { shadows, type Hue } from '@/theme';

import { Avatar } from '../../common/Avatar';
import { CropImage } from '../../crops/CropImage';

const HUES: Hue[] = ['primary', 'purple', 'orange', 'blue', 'pink', 'olive', 'green'];

function getNameHue(name: string): Hue | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return HUES[checksum % HUES.length];
}

/** Initials in a colour that stays the same for `name`, with the grower's crop at the corner. */
export function GrowerAvatar({ name, crop }: { name: string; crop?: CropResponse }): ReactElement {
  return (
    <View>
      <Avatar name={name} hue={getNameHue(name)} size={52} />
      {crop && (
        <View
          className="absolute -bottom-1 -right-1 rounded-full bg-white p-[3px]"
          style={shadows.card}
        >
          <CropImage crop={crop} size={18} />
        </View>
      )}
    </View>
  );
}
