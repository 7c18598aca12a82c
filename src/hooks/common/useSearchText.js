import {useEffect, useState} from 'react';
import {MAX_SEARCH_TEXT_LENGTH} from '../../../functions/shared/search';

const DEBOUNCE_DELAY_MS = 200;

/** Returns inputText trimmed and in lower case, once it has stopped changing. */
export const useSearchText = inputText => {
  const currentText = inputText
    .trim()
    .slice(0, MAX_SEARCH_TEXT_LENGTH)
    .toLowerCase();
  const [searchText, setSearchText] = useState(currentText);

  useEffect(() => {
    const timer = setTimeout(
      () => setSearchText(currentText),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [currentText]);

  return currentText && searchText;
};
