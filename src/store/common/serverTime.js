/** A thunk that returns the estimated server time in milliseconds. */
export const getServerTime =
  () =>
  (dispatch, getState, {repositories}) =>
    repositories.serverClock.now();
