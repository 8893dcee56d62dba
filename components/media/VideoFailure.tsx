import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollBody } from '../common/ScrollBody';

interface VideoFailureProps {
  isOnline: boolean;
  /** A link to another site, which may be a page with its own player rather than a file. */
  externalUrl?: string;
  onRetry: () => void;
}

export function VideoFailure({ isOnline, externalUrl, onRetry }: VideoFailureProps): ReactElement {
  const { t } = useTranslation();
  const cause = isOnline ? 'failed' : 'offline';
  return (
    <ScrollBody className="">
      <EmptyState
        art={isOnline ? 'tractor' : 'overcast'}
        title={t(`media.video.${cause}Title`)}
        message={t(`media.video.${cause}Message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        {isOnline && externalUrl && (
          <Button
            label={t('media.video.openInBrowser')}
            variant="outline"
            icon="open-outline"
            onPress={() => void Linking.openURL(externalUrl)}
          />
        )}
      </EmptyState>
    </ScrollBody>
  );
}
