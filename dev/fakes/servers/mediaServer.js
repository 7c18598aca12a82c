import {buffer} from 'node:stream/consumers';
import {AwsV4Signer} from 'aws4fetch';
import {parseISO} from 'date-fns/parseISO';
import {MEDIA_CREDENTIALS} from '../../environment.js';
import {startHttpServer, writeRangeHeaders} from './httpServer.js';

/** Recomputes the Signature Version 4 of a presigned PUT, as S3 does. */
const isSignatureValid = async (request, url) => {
  const parameters = Object.fromEntries(url.searchParams);
  if (!parameters['X-Amz-Signature']) {
    return false;
  }
  const unsignedUrl = new URL(url);
  unsignedUrl.searchParams.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    ...MEDIA_CREDENTIALS,
    service: 's3',
    method: request.method,
    url: unsignedUrl.href,
    headers: parameters['X-Amz-SignedHeaders']
      .split(';')
      .map(name => [name, request.headers[name] ?? '']),
    datetime: parameters['X-Amz-Date'],
    signQuery: true,
    allHeaders: true,
  });
  const ageMs = Date.now() - parseISO(parameters['X-Amz-Date']).getTime();
  return (
    ageMs <= parameters['X-Amz-Expires'] * 1000 &&
    (await signer.signature()) === parameters['X-Amz-Signature']
  );
};

const sendObject = (request, response, {body, contentType}) => {
  response.setHeader('Content-Type', contentType);
  const {start, end} = writeRangeHeaders(request, response, body.length);
  response.end(body.subarray(start, end + 1));
};

/** Starts an in-memory stand-in for the S3-compatible bucket. */
export const startMediaServer = port => {
  const objectsByPath = new Map();

  const storeObject = async (request, url) => {
    const body = await buffer(request);
    if (!(await isSignatureValid(request, url))) {
      return 403;
    }
    if (objectsByPath.has(url.pathname)) {
      return 412;
    }
    const contentType = request.headers['content-type'];
    objectsByPath.set(url.pathname, {body, contentType});
    return 200;
  };

  return startHttpServer(port, async (request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    if (request.method === 'PUT') {
      response.writeHead(await storeObject(request, url)).end();
    } else if (request.method === 'DELETE') {
      objectsByPath.delete(url.pathname);
      response.writeHead(204).end();
    } else if (objectsByPath.has(url.pathname)) {
      sendObject(request, response, objectsByPath.get(url.pathname));
    } else {
      response.writeHead(404).end();
    }
  });
};
