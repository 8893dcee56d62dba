import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DocumentKind, DocumentResponse } from '@/store/api/generated/publicApi';
import type { Hue } from '@/theme';

import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

import { useIsFileStored } from './useIsFileStored';
import { useShareFile } from './useShareFile';

const TILES: Record<DocumentKind, { icon: IconName; hue: Hue }> = {
  safety: { icon: 'shield-checkmark-outline', hue: 'red' },
  spec: { icon: 'document-text-outline', hue: 'blue' },
  composition: { icon: 'pie-chart-outline', hue: 'purple' },
  use: { icon: 'leaf-outline', hue: 'green' },
  method: { icon: 'flask-outline', hue: 'purple' },
  collection: { icon: 'hand-left-outline', hue: 'green' },
  sampleForm: { icon: 'clipboard-outline', hue: 'orange' },
  membership: { icon: 'ribbon-outline', hue: 'slate' },
  clientForm: { icon: 'person-outline', hue: 'blue' },
};

interface DocumentRowProps {
  document: DocumentResponse;
  /** The product or analysis, which names the document in the viewer and when it is shared. */
  ownerName?: string;
}

export function DocumentRow({ document, ownerName }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const navigation = useAppNavigation();
  const shareFile = useShareFile();
  const title = useLocalize()(document.title);
  const fullTitle = ownerName ? `${title} · ${ownerName}` : title;
  const url = document.fileUrl;
  const isStored = useIsFileStored(url);
  const details = ['PDF', formatFileSize(document.sizeKb), isStored && t('documents.saved')];

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <ListRow
          title={title}
          subtitle={details.filter(Boolean).join(' · ')}
          leading={<IconTile {...TILES[document.kind]} />}
          trailing={null}
          onPress={() => navigation.navigate('Document', { url, title: fullTitle })}
        />
      </View>
      <IconButton
        icon="share-outline"
        label={t('documents.shareDocument', { title })}
        surface="none"
        onPress={() => shareFile(url, fullTitle)}
      />
    </View>
  );
}
