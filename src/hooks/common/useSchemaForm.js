import {valibotResolver} from '@hookform/resolvers/valibot';
import {useForm} from 'react-hook-form';

/** Returns a form validated by the schema that the server also applies. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({resolver: valibotResolver(schema), defaultValues});
