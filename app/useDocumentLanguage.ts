/** A phone has no document. See the web version of this file. */
export function useDocumentLanguage(_locale: string): void {}
