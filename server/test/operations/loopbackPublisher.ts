import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Answers like a static file server, with an ETag. */
export const serveFile =
  (body: string): RequestListener =>
  (request, response) => {
    const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
    const isUnchanged = request.headers['if-none-match'] === etag;
    response.writeHead(isUnchanged ? 304 : 200, { etag }).end(body);
  };

export const serveStatus =
  (statusCode: number, headers = {}): RequestListener =>
  (_, response) =>
    response.writeHead(statusCode, headers).end();

function* repeatForever(head: string, chunk: string) {
  yield head;
  while (true) {
    yield chunk;
  }
}

export const serveEndlessBody =
  (head: string, row: string, statusCode = 200): RequestListener =>
  (_, response) =>
    Readable.from(repeatForever(head, row.repeat(2_000))).pipe(
      response.writeHead(statusCode),
    );

/** An HTTP server for one test. A path with no handler answers 404. */
export const startPublisher = async () => {
  const handlers = new Map<string, RequestListener>();
  const requests: (Pick<IncomingMessage, 'url' | 'headers'> & {
    receivedAt: number;
  })[] = [];
  const server = createServer((request, response) => {
    const { url = '', headers } = request;
    requests.push({ url, headers, receivedAt: Date.now() });
    (handlers.get(url.slice(1)) ?? serveStatus(404))(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setHandler: (path: string, handler: RequestListener) => {
      handlers.set(path, handler);
    },
  };
};
