/** Estimates the server's time, since a phone's clock can be set to anything. */
export const createServerClock = ({callOperation}) => {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,

    synchronizeClock: async () => {
      const {nowMs} = await callOperation('getServerTime');
      // A cold start delays only the request, so the response time is used.
      offsetMs = nowMs - Date.now();
    },
  };
};
