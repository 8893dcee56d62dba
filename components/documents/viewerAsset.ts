import { Asset } from 'expo-asset';

import type { ViewerEvent } from '@/pdf-viewer/protocol';

export interface PdfViewProps {
  title: string;
  base64: string;
  onEvent: (event: ViewerEvent) => void;
}

export function getViewerAsset(): Asset {
  return Asset.fromModule(require('../../assets/generated/pdf-viewer.html'));
}
