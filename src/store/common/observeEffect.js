import {shallowEqual} from 'react-redux';

/**
 * Calls startEffect(value) for each truthy result of selectValue, and the
 * function that it returns when the result changes. Both can dispatch actions.
 * Returns the function that stops the observer and the running effect.
 */
export const observeEffect = (store, selectValue, startEffect) => {
  let value = null;
  let stopEffect = null;
  let isUpdating = false;

  const getNextValue = () => selectValue(store.getState()) || null;

  const updateEffect = () => {
    if (isUpdating) {
      return;
    }
    isUpdating = true;
    try {
      while (!shallowEqual(value, getNextValue())) {
        stopEffect?.();
        value = getNextValue();
        stopEffect = value && startEffect(value);
      }
    } finally {
      isUpdating = false;
    }
  };

  const unsubscribe = store.subscribe(updateEffect);
  updateEffect();
  return () => {
    unsubscribe();
    stopEffect?.();
  };
};
