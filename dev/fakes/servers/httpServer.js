import {once} from 'node:events';
import {createServer} from 'node:http';
import {HOST} from '../../environment.js';

/** Starts a loopback server that allows any origin. Returns its stop function. */
export const startHttpServer = async (port, handleRequest) => {
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Methods', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    if (request.method === 'OPTIONS') {
      response.end();
      return;
    }
    handleRequest(request, response).catch(error => response.destroy(error));
  });
  await once(server.listen(port, HOST), 'listening');
  return () => {
    server.close();
    server.closeAllConnections();
  };
};

/** Sets the headers for the Range of request, and returns its inclusive bounds. */
export const writeRangeHeaders = (request, response, sizeBytes) => {
  const range = request.headers.range?.match(/^bytes=(\d+)-(\d*)$/);
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(Number(range?.[2] || Infinity), sizeBytes - 1);
  response.setHeader('Accept-Ranges', 'bytes');
  response.setHeader('Content-Length', Math.max(0, end - start + 1));
  if (range && start <= end) {
    response.statusCode = 206;
    response.setHeader('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);
  }
  return {start, end};
};
