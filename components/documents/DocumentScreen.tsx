import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/network/networkSlice';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton } from '../common/Skeleton';
import { WithdrawnState } from '../common/WithdrawnState';

import { DocumentViewer, PAGE_SKELETON } from './DocumentViewer';
import { useIsPublishedFile } from './useIsPublishedFile';
import { useShareFile } from './useShareFile';
import { useStoredFile } from './useStoredFile';

function DocumentContent({ url, title }: { url: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { file, hasFailed, retry } = useStoredFile(url);

  if (file) return <DocumentViewer file={file} title={title} />;
  if (!hasFailed) return <Skeleton {...PAGE_SKELETON} />;
  return (
    <EmptyState
      art={isOnline ? 'documents' : 'overcast'}
      title={t(isOnline ? 'documents.downloadFailed.title' : 'common.offline.title')}
      message={t(isOnline ? 'documents.downloadFailed.message' : 'common.offline.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={retry} />
    </EmptyState>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { url = '', title = '' } = route.params ?? {};
  const shareFile = useShareFile();
  const isPublishedQuery = useIsPublishedFile(url);
  const isPublished = isPublishedQuery.currentData;

  return (
    <Screen>
      <ScreenHeader
        title={isPublished ? title : t('documents.title')}
        action={
          isPublished && (
            <IconButton
              icon="share-outline"
              label={t('common.share')}
              onPress={() => shareFile(url, title)}
            />
          )
        }
      />
      <QueryView query={isPublishedQuery} skeleton={PAGE_SKELETON}>
        {() =>
          isPublished ? <DocumentContent key={url} url={url} title={title} /> : <WithdrawnState />
        }
      </QueryView>
    </Screen>
  );
}
