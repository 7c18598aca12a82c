import {AwsClient} from 'aws4fetch';

const UPLOAD_EXPIRY_SECONDS = 300;
const REQUEST_TIMEOUT_MS = 20000;

/**
 * An S3-compatible bucket. bucketUrl receives signed requests, and publicUrl
 * serves an object to anyone who knows its key.
 */
export const createObjectStorage = ({bucketUrl, publicUrl, ...credentials}) => {
  const client = new AwsClient({...credentials, service: 's3', retries: 2});

  const sendRequest = async (method, key) => {
    const response = await client.fetch(`${bucketUrl}/${key}`, {
      method,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // S3 answers 204 to the deletion of a missing object, and other stores 404.
    const isDeleted = method === 'DELETE' && response.status === 404;
    if (!response.ok && !isDeleted) {
      throw new Error(`Object ${method} returned status ${response.status}`);
    }
    return response;
  };

  return {
    getDownloadUrl: key => `${publicUrl}/${key}`,

    /** The signature fixes the length and type, and forbids overwriting. */
    signUpload: async (key, {contentType, sizeBytes}) => {
      const headers = {'Content-Type': contentType, 'If-None-Match': '*'};
      const request = await client.sign(
        `${bucketUrl}/${key}?X-Amz-Expires=${UPLOAD_EXPIRY_SECONDS}`,
        {
          method: 'PUT',
          headers: {...headers, 'Content-Length': String(sizeBytes)},
          aws: {signQuery: true, allHeaders: true},
        },
      );
      return {uploadUrl: request.url, headers};
    },

    readObject: async key =>
      Buffer.from(await (await sendRequest('GET', key)).arrayBuffer()),

    deleteObject: key => sendRequest('DELETE', key),
  };
};
