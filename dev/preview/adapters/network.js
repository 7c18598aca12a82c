const isRemoteUrl = url =>
  new URL(url, location.href).origin !== location.origin;

/**
 * Makes every request to another origin fail while the device is offline, and
 * aborts those in progress. The Firebase SDKs use fetch and XMLHttpRequest.
 */
export const simulateNetwork = device => {
  let connection = new AbortController();
  device.observeState(({isOnline}) => {
    if (!isOnline) {
      connection.abort(new TypeError('The simulated device is offline'));
    } else if (connection.signal.aborted) {
      connection = new AbortController();
    }
  });

  const {fetch} = window;
  window.fetch = (resource, options) => {
    if (!isRemoteUrl(resource.url ?? resource)) {
      return fetch(resource, options);
    }
    const signals = [connection.signal, options?.signal].filter(Boolean);
    return fetch(resource, {...options, signal: AbortSignal.any(signals)});
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...rest) {
      // A request for an unknown blob fails like one without a network.
      const isUnreachable = connection.signal.aborted && isRemoteUrl(url);
      super.open(
        method,
        isUnreachable ? `blob:${origin}/offline` : url,
        ...rest,
      );
    }
  };
};

export const isReachable = (device, url) =>
  device.getState().isOnline || !isRemoteUrl(url);
