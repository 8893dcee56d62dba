import type { AnalysisKind, DocumentKind, DocumentResponse } from '@/store/api/generated/publicApi';

export const ANALYSIS_KINDS: AnalysisKind[] = ['soil', 'plant', 'water'];

const DOCUMENT_GROUPS = [
  { name: 'methods', kinds: ['method'] },
  { name: 'collection', kinds: ['collection'] },
  { name: 'forms', kinds: ['sampleForm', 'clientForm', 'membership'] },
  { name: 'other', kinds: ['composition', 'use', 'spec', 'safety'] },
] as const satisfies { name: string; kinds: DocumentKind[] }[];

export interface DocumentGroup {
  name: (typeof DOCUMENT_GROUPS)[number]['name'];
  documents: DocumentResponse[];
}

/** Returns the groups that have documents, in display order. */
export function groupAnalysisDocuments(documents: DocumentResponse[]): DocumentGroup[] {
  return DOCUMENT_GROUPS.map(({ name, kinds }) => ({
    name,
    documents: kinds.flatMap((kind) => documents.filter((document) => document.kind === kind)),
  })).filter((group) => group.documents.length > 0);
}
