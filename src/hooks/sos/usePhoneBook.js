import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../../functions/shared/search';
import {useServices} from '../../context/ServicesContext';
import {usePermission} from '../common/usePermission';

const createEntries = contacts =>
  contacts
    .flatMap(({id, name, phoneNumbers}) =>
      phoneNumbers.map(({label, number}, index) => ({
        id: `${id}:${index}`,
        name,
        label,
        number,
        searchText: normalizeSearchText(
          `${name} ${number.replace(/[^\d+]/g, '')}`,
        ),
      })),
    )
    .sort((a, b) => (a.searchText < b.searchText ? -1 : 1));

/** Returns a DataList source with the phone's numbers that match inputText. */
export const usePhoneBook = inputText => {
  const {contacts} = useServices();
  const {status, requestPermission} = usePermission('contacts');
  const [{entries, error}, setResult] = useState({});

  const loadEntries = useCallback(async () => {
    try {
      if (status === 'granted') {
        setResult({entries: createEntries(await contacts.getContacts())});
      } else if (status === 'undetermined') {
        await requestPermission();
      }
    } catch {
      setResult({error: {code: 'unknown'}});
    }
  }, [contacts, requestPermission, status]);

  useEffect(() => {
    loadEntries();
  }, [loadEntries]);

  const data = useMemo(() => {
    const words = splitSearchWords(inputText);
    return entries?.filter(({searchText}) =>
      words.every(word => searchText.includes(word)),
    );
  }, [entries, inputText]);

  return {data, error, isLoading: !entries && !error, retry: loadEntries};
};
