import * as v from 'valibot';
import {observeState} from './observers';
import {errorReported} from './shellSlice';

const getStorageKey = ({slice, storedName = slice.name}) =>
  `state/${storedName}`;

const getStorage = ({storageName = 'storage'}, extra) => extra[storageName];

/**
 * A persisted slice is `{slice, schema, storageName, storedName}`. Only the
 * fields of the object schema are stored, and a stored value that fails it is
 * ignored. storedName keeps the storage key of a slice that was renamed.
 */
export const loadPersistedState = async (persistedSlices, extra) => {
  const entries = await Promise.all(
    persistedSlices.map(async persisted => {
      const {slice, schema} = persisted;
      const result = v.safeParse(
        schema,
        await getStorage(persisted, extra).readValue(getStorageKey(persisted)),
      );
      const storedFields = result.success ? result.output : {};
      return [slice.name, {...slice.getInitialState(), ...storedFields}];
    }),
  );
  return Object.fromEntries(entries);
};

/** Writes the slice after each change. Returns the function that stops it. */
export const startPersisting = (store, persisted, extra) => {
  const fieldNames = Object.keys(persisted.schema.entries);
  const writeFields = (sliceState, previousSliceState) => {
    if (previousSliceState) {
      const fields = fieldNames.map(name => [name, sliceState[name]]);
      getStorage(persisted, extra)
        .writeValue(getStorageKey(persisted), Object.fromEntries(fields))
        .catch(error => store.dispatch(errorReported(error)));
    }
  };
  return observeState(
    store,
    state => state[persisted.slice.name],
    writeFields,
    (a, b) => fieldNames.every(name => a[name] === b[name]),
  );
};
