import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { connectDatabase, type DatabaseAddress } from '../../src/db/database';

/** Connects to PostgreSQL through a loopback proxy that can simulate outages. */
export const connectThroughProxy = async ({ url, schema }: DatabaseAddress) => {
  const target = new URL(url);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(url);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const db = connectDatabase({ url: proxyUrl.href, schema });

  const startOutage = () => {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  };
  onTestFinished(async () => {
    startOutage();
    await db.destroy();
    server.close();
  });
  return {
    db,
    startOutage,
    endOutage: () => {
      isAvailable = true;
    },
    /** Open connections stay open and forward nothing. New ones work. */
    stallConnections: () => sockets.forEach(socket => socket.unpipe()),
  };
};
