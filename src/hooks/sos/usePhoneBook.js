import {useCallback, useEffect, useMemo, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {createPhoneBookEntries, searchPhoneBook} from '../../utils/phoneBook';
import {usePermission} from '../common/usePermission';

/** Returns a DataList source with the phone's numbers that match inputText. */
export const usePhoneBook = inputText => {
  const {contacts} = useServices();
  const {status, requestPermission} = usePermission('contacts');
  const [{entries, error}, setResult] = useState({});

  const loadEntries = useCallback(async () => {
    try {
      if (status === 'granted') {
        setResult({
          entries: createPhoneBookEntries(await contacts.getContacts()),
        });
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

  const data = useMemo(
    () => entries && searchPhoneBook(entries, inputText),
    [entries, inputText],
  );

  return {data, error, isLoading: !entries && !error, retry: loadEntries};
};
