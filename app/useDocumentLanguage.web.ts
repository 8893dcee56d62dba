import { useEffect } from 'react';

/** Sets `<html lang>`, which selects the screen reader's voice and the spelling dictionary. */
export function useDocumentLanguage(locale: string): void {
  useEffect(() => {
    document.documentElement.lang = locale;
  }, [locale]);
}
