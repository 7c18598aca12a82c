// The value of REQUEST_TIMEOUT_MS in src/utils/promises.js.
const REQUEST_TIMEOUT_MS = 15000;
const LISTEN_URL_PATTERN = /\/Listen\/channel\?(?!.*RID=rpc)/;
const CALLABLE_URL_PATTERN = '**/earshot-api';
const UNUSED_TARGET_ID = 999999;

/** Runs in the page. Timers of timeoutMs then expire only on request. */
const suspendTimeouts = timeoutMs => {
  if (window.expireTimeouts) {
    return;
  }
  const {setTimeout, clearTimeout} = window;
  const callbacksByTimer = new Map();
  window.setTimeout = (callback, delayMs, ...args) => {
    if (delayMs !== timeoutMs || !sessionStorage.getItem('isHoldingRequests')) {
      return setTimeout(callback, delayMs, ...args);
    }
    const timer = setTimeout(() => {});
    callbacksByTimer.set(timer, callback);
    return timer;
  };
  window.clearTimeout = timer => {
    callbacksByTimer.delete(timer);
    clearTimeout(timer);
  };
  window.expireTimeouts = () => {
    const callbacks = [...callbacksByTimer.values()];
    callbacksByTimer.clear();
    callbacks.forEach(callback => callback());
  };
};

/**
 * The emulator answers nothing on a stream whose first message is empty. The SDK
 * ignores the refusal of this message, since it does not know its targetId.
 */
const createDeniedRead = database => ({
  database,
  addTarget: {
    targetId: UNUSED_TARGET_ID,
    documents: {documents: [`${database}/documents/held/request`]},
  },
});

/**
 * Returns a WebChannel request body in which each target that matches pattern is
 * an empty message. The messages are numbered, so none can be removed.
 */
const removeTargets = (body, pattern, heldTargetIds) => {
  const fields = new URLSearchParams(body);
  for (const [name, value] of [...fields]) {
    const {database, addTarget, removeTarget} = name.endsWith('___data__')
      ? JSON.parse(value)
      : {};
    if (addTarget && pattern.test(value)) {
      heldTargetIds.add(addTarget.targetId);
    } else if (addTarget) {
      // The SDK reuses target ids after a restart.
      heldTargetIds.delete(addTarget.targetId);
    }
    if (heldTargetIds.has(addTarget?.targetId ?? removeTarget)) {
      const isFirst = fields.get('ofs') === '0' && name === 'req0___data__';
      fields.set(
        name,
        JSON.stringify(isFirst ? createDeniedRead(database) : {database}),
      );
    }
  }
  return fields.toString();
};

/**
 * Leaves each later Firestore read and server operation unanswered if its JSON
 * matches pattern. Returns expireRequests, which makes them time out, and
 * releaseRequests, which reconnects the phone. A listener that joins an earlier,
 * unfinished read of the same query sends no request, so it is not held.
 */
export const holdRequests = async ({page, setDevice}, pattern = /./) => {
  const heldTargetIds = new Set();
  const handleListen = route =>
    route.fallback({
      postData: removeTargets(
        route.request().postData() ?? '',
        pattern,
        heldTargetIds,
      ),
    });
  const handleCallable = route =>
    pattern.test(route.request().postData()) || route.fallback();

  await page.addInitScript(suspendTimeouts, REQUEST_TIMEOUT_MS);
  await page.evaluate(suspendTimeouts, REQUEST_TIMEOUT_MS);
  await page.evaluate(() => sessionStorage.setItem('isHoldingRequests', true));
  await page.route(LISTEN_URL_PATTERN, handleListen);
  await page.route(CALLABLE_URL_PATTERN, handleCallable);

  const expireRequests = () => page.evaluate(() => window.expireTimeouts());
  const releaseRequests = async () => {
    await page.evaluate(() => sessionStorage.removeItem('isHoldingRequests'));
    await expireRequests();
    await setDevice({isOnline: false});
    await page.unroute(LISTEN_URL_PATTERN, handleListen);
    await page.unroute(CALLABLE_URL_PATTERN, handleCallable);
    await setDevice({isOnline: true});
  };
  return {expireRequests, releaseRequests};
};

/** Restarts the app without its cache of server data. */
export const restartWithoutCache = async ({page}) => {
  await page.evaluate(() =>
    window.addEventListener('pagehide', () =>
      Object.keys(localStorage)
        .filter(key => key.includes('/cache'))
        .forEach(key => localStorage.removeItem(key)),
    ),
  );
  await page.reload();
};
