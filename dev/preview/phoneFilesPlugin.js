import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {writeRangeHeaders} from '../fakes/servers/httpServer.js';

const handleRequest = async (directory, request, response) => {
  const url = new URL(request.url, 'file:');
  const filePath = path.join(directory, path.basename(url.pathname));
  if (request.method === 'PUT') {
    fs.appendFileSync(filePath, '');
    const start = Number(url.searchParams.get('offset'));
    await pipeline(
      request,
      fs.createWriteStream(filePath, {flags: 'r+', start}),
    );
    response.end();
  } else if (request.method === 'DELETE') {
    fs.rmSync(filePath, {force: true});
    response.end();
  } else if (fs.existsSync(filePath)) {
    response.setHeader('Cache-Control', 'no-store');
    const range = writeRangeHeaders(
      request,
      response,
      fs.statSync(filePath).size,
    );
    if (request.method === 'HEAD' || range.end < range.start) {
      response.end();
    } else {
      await pipeline(fs.createReadStream(filePath, range), response);
    }
  } else {
    response.writeHead(404).end();
  }
};

/**
 * Serves `/phone-files/`, the stand-in for a phone's file system. Unlike a blob
 * URL, a file here survives a reload of the page.
 */
export const createPhoneFilesPlugin = () => {
  const addMiddleware = ({middlewares, httpServer}) => {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'earshot-files-'));
    httpServer.on('close', () => fs.rmSync(directory, {recursive: true}));
    middlewares.use('/phone-files', (request, response) => {
      handleRequest(directory, request, response).catch(error =>
        response.destroy(error),
      );
    });
  };
  return {
    name: 'phone-files',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
};
