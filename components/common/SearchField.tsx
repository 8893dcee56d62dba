import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

export interface SearchQuery {
  /** What is in the field. */
  text: string;
  /** `text` once typing has paused. */
  query: string;
  setText: (text: string) => void;
}

export function useSearchQuery(delayMs = 120): SearchQuery {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const setQueryDebounced = useMemo(() => debounce(setQuery, delayMs), [delayMs]);

  useEffect(() => {
    setQueryDebounced(text);
    return setQueryDebounced.cancel;
  }, [text, setQueryDebounced]);

  return { text, query, setText };
}

export function SearchField({
  label,
  search,
}: {
  label: string;
  search: SearchQuery;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={search.text}
      onChangeText={search.setText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        search.text !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            surface="none"
            onPress={() => search.setText('')}
          />
        )
      }
    />
  );
}
