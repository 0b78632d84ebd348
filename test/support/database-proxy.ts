import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** `down` closes every connection; `unresponsive` keeps them open and discards their traffic. */
type ProxyMode = 'up' | 'down' | 'unresponsive';

/** A loopback TCP proxy in front of the test database, for simulating an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'up';

  function forwardData(source: Socket, target: Socket) {
    sockets.add(source);
    source.on('data', (data) => mode === 'up' && target.write(data));
    source.on('error', () => target.destroy()).on('close', () => target.destroy());
  }

  const proxy = createServer((client) => {
    if (mode === 'down') return void client.destroy();
    const upstream = connect(Number(port || 5432), hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    setMode(nextMode: ProxyMode) {
      mode = nextMode;
      if (mode === 'down') sockets.forEach((socket) => socket.destroy());
    },
    close: () => void proxy.close(),
  };
}
