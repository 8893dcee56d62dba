import type { ReactElement } from 'react';

import type { ArtName } from '@/theme/art';

import { ArtDisc } from '../common/Art';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

interface FeatureTileProps {
  art: ArtName;
  label: string;
  onPress: () => void;
}

/** Two tiles fill a row of a wrapping container. */
export function FeatureTile({ art, label, onPress }: FeatureTileProps): ReactElement {
  return (
    <Card className="grow basis-[40%] items-center gap-2.5 px-2 py-4" onPress={onPress}>
      <ArtDisc name={art} size={76} />
      <Text weight="bold" className="text-center">
        {label}
      </Text>
    </Card>
  );
}
