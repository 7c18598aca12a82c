// The Firestore emulator can announce a snapshot and then deliver a document that
// was created before it. The SDK has recorded the document as missing at the later
// time, discards it as outdated, and never reports it. Firestore itself orders them.

const LISTEN_STREAM_PATTERN = /\/Listen\/channel\?.*RID=rpc/;
const MAX_OFFSET_NS = 999;

/** Pads an RFC 3339 time to microseconds without its `Z`, so that times sort. */
const normalizeTime = time => {
  const [seconds, fraction = ''] = time.slice(0, -1).split('.');
  return `${seconds}.${fraction.padEnd(6, '0')}`;
};

/** Returns a function that dates late versions nanoseconds after that snapshot. */
export const createMessageCorrector = () => {
  // missingUntil is null until the document arrives.
  const absencesByName = new Map();
  let latestReadTime = '';

  const correctDocument = (document, absence) => {
    absence.missingUntil ??= latestReadTime;
    if (normalizeTime(document.updateTime) <= absence.missingUntil) {
      absence.offsetNs = Math.min(absence.offsetNs + 1, MAX_OFFSET_NS);
      const digits = String(absence.offsetNs).padStart(3, '0');
      document.updateTime = `${absence.missingUntil}${digits}Z`;
    }
  };

  return ({targetChange, documentDelete, documentChange}) => {
    const {readTime} = targetChange ?? documentDelete ?? {};
    if (readTime && normalizeTime(readTime) > latestReadTime) {
      latestReadTime = normalizeTime(readTime);
    }
    if (documentDelete) {
      const absence = {missingUntil: null, offsetNs: 0};
      absencesByName.set(documentDelete.document, absence);
    }
    const {document} = documentChange ?? {};
    if (absencesByName.has(document?.name)) {
      correctDocument(document, absencesByName.get(document.name));
    }
  };
};

/** A WebChannel frame is its length, a line feed and `[[id, [message]], …]`. */
export const createFrameTransformer = correctMessage => {
  const decoder = new TextDecoder();
  const encoder = new TextEncoder();
  let buffer = '';
  return {
    transform: (bytes, controller) => {
      buffer += decoder.decode(bytes, {stream: true});
      let output = '';
      while (buffer.includes('\n')) {
        const startIndex = buffer.indexOf('\n') + 1;
        const endIndex = startIndex + Number(buffer.slice(0, startIndex));
        if (buffer.length < endIndex) {
          break;
        }
        const entries = JSON.parse(buffer.slice(startIndex, endIndex));
        buffer = buffer.slice(endIndex);
        entries.forEach(([, messages]) => messages.forEach(correctMessage));
        const json = JSON.stringify(entries);
        output += `${json.length}\n${json}`;
      }
      if (output) {
        controller.enqueue(encoder.encode(output));
      }
    },
  };
};

export const correctListenStreams = () => {
  const correctMessage = createMessageCorrector();
  const {fetch} = window;
  window.fetch = async (resource, options) => {
    const response = await fetch(resource, options);
    if (!response.ok || !LISTEN_STREAM_PATTERN.test(resource.url)) {
      return response;
    }
    const body = response.body.pipeThrough(
      new TransformStream(createFrameTransformer(correctMessage)),
    );
    return new Response(body, response);
  };
};
