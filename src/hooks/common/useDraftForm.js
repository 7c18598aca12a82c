import {useLayoutEffect, useRef} from 'react';
import * as v from 'valibot';
import {useDraftBuffer} from './useDraft';
import {useEffectEvent} from './useEffectEvent';
import {useSchemaForm} from './useSchemaForm';

const formDraftSchema = v.fallback(v.record(v.string(), v.unknown()), {});

/** Returns the fields that differ from defaultValues, or null if none does. */
const getChangedFields = (values, defaultValues) => {
  const entries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
};

/**
 * Like useSchemaForm, and keeps the changed fields as the draft at key. Returns
 * `[form, clearDraft]`. Nothing is stored after clearDraft.
 */
export const useDraftForm = (key, schema, defaultValues) => {
  const buffer = useDraftBuffer(key);
  const form = useSchemaForm(schema, defaultValues);
  const isClearedRef = useRef(false);

  const restoreDraft = useEffectEvent(() => {
    const draft = v.parse(formDraftSchema, buffer.getDraft());
    for (const [name, defaultValue] of Object.entries(defaultValues)) {
      // Unfinished text need not pass the form's validation.
      const fieldSchema =
        typeof defaultValue === 'string' ? v.string() : schema.entries[name];
      if (name in draft && v.is(fieldSchema, draft[name])) {
        form.setValue(name, draft[name], {shouldDirty: true});
      }
    }
  });

  const subscribeToValues = useEffectEvent(() =>
    form.subscribe({
      formState: {values: true},
      callback: ({values}) => {
        if (!isClearedRef.current) {
          buffer.setDraft(getChangedFields(values, defaultValues));
        }
      },
    }),
  );

  useLayoutEffect(() => {
    restoreDraft();
    return subscribeToValues();
  }, [buffer]);

  const clearDraft = () => {
    isClearedRef.current = true;
    buffer.setDraft(null);
  };

  return [form, clearDraft];
};
