export const SOS_RETRY_DELAY_MS = 10000;

// A phone can report "offline" on a network that still carries a request.
const RETRY_POLICY = {
  runsOffline: true,
  maxAttemptCount: Infinity,
  getRetryDelayMs: () => SOS_RETRY_DELAY_MS,
};

const sendRequest = async ({repositories, sosResponses}, name, input) => {
  const {state} = await repositories.callOperation(name, input);
  sosResponses.emit({id: input.eventId, state});
};

/** Each attempt keeps the original time and carries the newest position. */
const createStartHandler = extra => ({
  ...RETRY_POLICY,
  runJob: payload =>
    sendRequest(extra, 'startSos', {
      ...payload,
      position: extra.sosTracker.getPosition() ?? payload.position,
      timeZone: extra.services.locale.getTimeZone(),
      sentAt: Date.now(),
    }),
});

const createEndHandler = extra => ({
  ...RETRY_POLICY,
  runJob: payload => sendRequest(extra, 'endSos', payload),
});

const createAcknowledgementHandler = ({repositories}) => ({
  maxAttemptCount: Infinity,
  runJob: payload => repositories.callOperation('acknowledgeSos', payload),
});

export const sosJobHandlers = {
  startSos: createStartHandler,
  endSos: createEndHandler,
  acknowledgeSos: createAcknowledgementHandler,
};
