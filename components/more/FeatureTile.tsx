import type { ReactElement } from 'react';

import type { ArtName } from '@/theme/art';

import { ArtDisc } from '../common/Art';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useIsWide } from '../common/useIsWide';

interface FeatureTileProps {
  art: ArtName;
  label: string;
  onPress: () => void;
}

/** Two tiles fill a row of a wrapping container, or four on a wide display. */
export function FeatureTile({ art, label, onPress }: FeatureTileProps): ReactElement {
  const isWide = useIsWide();
  return (
    <Card
      className={`grow items-center gap-2.5 px-2 ${isWide ? 'basis-1/5 py-8' : 'basis-[40%] py-4'}`}
      onPress={onPress}
    >
      <ArtDisc name={art} size={76} />
      <Text weight="bold" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
