import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import {
  formatNumberInput,
  parseNumberInput,
  type NumberInput,
  type NumberRange,
} from '@/domain/numberInput';
import { useLanguage } from '@/i18n/useLanguage';

const TYPING_PAUSE_MS = 700;

/** `value` is undefined unless `status` is `valid`. */
export type NumberChangeHandler = (
  value: number | undefined,
  status: NumberInput['status'],
) => void;

interface NumberInputState {
  text: string;
  parsed: NumberInput;
  /** Errors wait until this is false, since "0" is also the start of "0.5". */
  isTyping: boolean;
  typeText: (text: string) => void;
  chooseValue: (value: number) => void;
}

/** Keeps text as it was typed, until `value` is changed from elsewhere. */
export function useNumberInput(
  value: number | undefined,
  range: NumberRange,
  onChange: NumberChangeHandler,
): NumberInputState {
  const language = useLanguage();
  const [draft, setDraft] = useState<{ text: string; value: number | undefined }>();
  const [isTyping, setIsTyping] = useState(false);
  const endTyping = useMemo(() => debounce(() => setIsTyping(false), TYPING_PAUSE_MS), []);
  useEffect(() => endTyping.cancel, [endTyping]);

  const formattedValue = value === undefined ? '' : formatNumberInput(value, language);
  const text = draft && draft.value === value ? draft.text : formattedValue;

  function changeText(nextText: string): void {
    const parsed = parseNumberInput(nextText, range);
    const nextValue = parsed.status === 'valid' ? parsed.value : undefined;
    setDraft({ text: nextText, value: nextValue });
    onChange(nextValue, parsed.status);
  }

  return {
    text,
    parsed: parseNumberInput(text, range),
    isTyping,
    typeText: (nextText) => {
      changeText(nextText);
      setIsTyping(true);
      endTyping();
    },
    chooseValue: (chosenValue) => changeText(formatNumberInput(chosenValue, language)),
  };
}
