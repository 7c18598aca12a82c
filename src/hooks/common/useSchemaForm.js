import {valibotResolver} from '@hookform/resolvers/valibot';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {dismissRetryToast} from './useToast';

/** Returns a form validated by the schema that the server also applies. */
export const useSchemaForm = (schema, defaultValues) => {
  const form = useForm({resolver: valibotResolver(schema), defaultValues});
  const {subscribe} = form;

  useEffect(
    () => subscribe({formState: {values: true}, callback: dismissRetryToast}),
    [subscribe],
  );

  return form;
};
