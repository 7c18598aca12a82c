/**
 * Calls onChange(value, previousValue) now and whenever selectValue returns a
 * different value. Returns the function that stops it.
 */
export const observeState = (
  store,
  selectValue,
  onChange,
  isEqual = Object.is,
) => {
  let value = selectValue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const previousValue = value;
    const nextValue = selectValue(store.getState());
    if (!isEqual(nextValue, previousValue)) {
      value = nextValue;
      onChange(nextValue, previousValue);
    }
  });
  onChange(value, undefined);
  return unsubscribe;
};

/** Returns the current value of a listener endpoint, or undefined. */
export const selectListenerValue = (state, endpoint, argument) =>
  endpoint.select(argument)(state).data?.value;

/** Holds a listener endpoint open outside React and reports its known values. */
export const observeListener = (store, endpoint, argument, onValue) => {
  const subscription = store.dispatch(endpoint.initiate(argument));
  const selectEntry = endpoint.select(argument);
  const stopObserving = observeState(
    store,
    state => selectEntry(state).data?.value,
    value => value !== undefined && onValue?.(value),
  );
  return () => {
    stopObserving();
    subscription.unsubscribe();
  };
};
