import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { selectComparisonPair } from '@/domain/disorders';
import { filterDisorders } from '@/domain/identifier';
import type { StackParamList } from '@/navigation/routes';
import type { DisorderResponse } from '@/store/api/generated/publicApi';
import { useAppSelector } from '@/store/hooks';
import { selectDisorderFilter } from '@/store/identifier/identifierSlice';

import { Notice } from '../../common/Notice';
import { Section } from '../../common/Section';
import { SegmentedControl } from '../../common/SegmentedControl';
import { MediaFailureNotice } from '../../media/MediaFailureNotice';
import { useMediaCapture } from '../../media/useMediaCapture';
import { AskRepresentativeBar } from '../AskRepresentativeBar';
import { LeafAnalysisCard } from '../LeafAnalysisCard';
import { NoDisordersState } from '../NoDisordersState';
import { useAskRepresentative } from '../useAskRepresentative';

import { DiagnosticCard } from './DiagnosticCard';
import { DisorderPane } from './DisorderPane';
import { DisorderSheet } from './DisorderSheet';
import { PhotoPane } from './PhotoPane';

type ComparisonProps = StackParamList['Compare'] & { disorders: DisorderResponse[] };

/** Without `otherDisorderId` it starts with the user's photo as the second side. */
export function Comparison({
  cropId,
  disorderId,
  otherDisorderId,
  disorders,
}: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const askRepresentative = useAskRepresentative(cropId);
  const filter = useAppSelector((state) => selectDisorderFilter(state, cropId));
  const [mode, setMode] = useState<'disorders' | 'photo'>(otherDisorderId ? 'disorders' : 'photo');
  const [ids, setIds] = useState([disorderId, otherDisorderId]);
  const [replacedId, setReplacedId] = useState<string>();
  const [photoUri, setPhotoUri] = useState<string>();
  const capture = useMediaCapture({ onPicked: ([photo]) => setPhotoUri(photo?.uri) });

  const matchesFirst = [...new Set([...filterDisorders(disorders, filter).matches, ...disorders])];
  const { first, second } = selectComparisonPair(matchesFirst, ...ids);
  if (!first) return <NoDisordersState cropId={cropId} />;
  const other = mode === 'disorders' ? second : undefined;
  const suspects = other ? [first, other] : [first];

  // Choosing the disorder that is on the opposite side swaps the sides.
  const replaceDisorder = (chosenId: string): void => {
    setIds(
      [first.id, second?.id].map((id) => {
        if (id === replacedId) return chosenId;
        return id === chosenId ? replacedId : id;
      }),
    );
    setReplacedId(undefined);
  };

  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-gutter pb-gutter pt-1">
        {second && (
          <SegmentedControl
            options={[
              { value: 'disorders', label: t('disorders.compare.twoCauses') },
              { value: 'photo', label: t('disorders.compare.myPhoto') },
            ]}
            value={mode}
            onChange={setMode}
          />
        )}
        {!other && <MediaFailureNotice failure={capture.failure} />}
        <View className="flex-row gap-2.5">
          {suspects.map((disorder) => (
            <DisorderPane
              key={disorder.id}
              disorder={disorder}
              onChangePress={() => setReplacedId(disorder.id)}
            />
          ))}
          {!other && <PhotoPane photoUri={photoUri} capture={capture} />}
        </View>
        {!other && (
          <Notice tone="info" icon="lock-closed-outline" message={t('disorders.compare.privacy')} />
        )}
        <Section title={t(other ? 'disorders.compare.tellApart' : 'disorders.compare.lookFor')}>
          <View className="gap-2.5">
            <DiagnosticCard disorder={first} otherDisorder={other} />
            {other && <DiagnosticCard disorder={other} otherDisorder={first} />}
          </View>
        </Section>
        <LeafAnalysisCard />
      </ScrollView>
      <AskRepresentativeBar onPress={() => askRepresentative({ suspects, photoUri })} />
      <DisorderSheet
        disorders={matchesFirst}
        selectedId={replacedId}
        onChoose={replaceDisorder}
        onClose={() => setReplacedId(undefined)}
      />
      {capture.cameraModal}
    </>
  );
}
