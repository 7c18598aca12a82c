/** Returns a clock that follows real time until setTime or advance freezes it. */
export const createFakeClock = () => {
  let frozenTimeMs = null;
  const now = () => frozenTimeMs ?? Date.now();
  return {
    now,
    setTime: timeMs => {
      frozenTimeMs = timeMs;
    },
    advance: durationMs => {
      frozenTimeMs = now() + durationMs;
    },
    reset: () => {
      frozenTimeMs = null;
    },
  };
};
