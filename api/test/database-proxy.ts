import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a TCP proxy to `databaseUrl` that a test can take down without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const databasePort = Number(url.port || 5432);
  const socketDirectory = url.searchParams.get('host');
  const target = socketDirectory
    ? { path: `${socketDirectory}/.s.PGSQL.${databasePort}` }
    : { host: url.hostname, port: databasePort };

  const sockets = new Set();
  const server = createServer((client) => {
    const upstream = connect(target);
    sockets.add(client).add(upstream);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);

  const proxyPort = server.address().port;
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    start: () => listen(proxyPort),
    stop: () => {
      for (const socket of sockets) socket.destroy();
      return once(server.close(), 'close');
    },
  };
}
