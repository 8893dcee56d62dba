import type { Ref } from 'react';
import type { ViewInstance } from 'react-native';

/** A phone has no mouse wheel. See the web version of this file. */
export function useMarginScrolling(): Ref<ViewInstance> {
  return null;
}
