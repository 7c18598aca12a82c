import {useEffect, useState} from 'react';
import {
  MAX_SEARCH_TEXT_LENGTH,
  normalizeSearchText,
} from '../../../functions/shared/search';

const DEBOUNCE_DELAY_MS = 200;

/** Returns inputText normalized, once it has stopped changing. */
export const useSearchText = inputText => {
  const normalizedText = normalizeSearchText(
    inputText.trim().slice(0, MAX_SEARCH_TEXT_LENGTH),
  );
  const [searchText, setSearchText] = useState(normalizedText);

  useEffect(() => {
    const timer = setTimeout(
      () => setSearchText(normalizedText),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [normalizedText]);

  return normalizedText && searchText;
};
