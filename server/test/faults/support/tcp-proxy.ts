import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** Forwards a loopback port to the server of `targetUrl`, and simulates network faults between them. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
    const target = new URL(targetUrl);
    const connections = new Set<{ client: Socket; upstream: Socket }>();
    const stalledClients = new Set<Socket>();
    let isRejecting = false;

    const server = createServer({ noDelay: true }, client => {
        if (isRejecting) return client.resetAndDestroy();
        const upstream = connect({ host: target.hostname, port: Number(target.port || defaultPort), noDelay: true });
        const connection = { client, upstream };
        connections.add(connection);
        client.pipe(upstream).pipe(client);
        client.on('error', () => undefined);
        client.on('close', () => {
            connections.delete(connection);
            upstream.destroy();
        });
        upstream.on('error', () => stalledClients.has(client) || client.destroy());
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const url = new URL(targetUrl);
    url.host = `127.0.0.1:${server.address().port}`;

    /** Resets every connection, and each new one until `restoreConnections`. */
    function resetConnections() {
        isRejecting = true;
        for (const { client } of connections) client.resetAndDestroy();
    }

    /** Discards the traffic of the open connections without closing them, as a failover does. New connections work. */
    function stallOpenConnections() {
        for (const { client, upstream } of connections) {
            stalledClients.add(client);
            upstream.unpipe(client).destroy();
            client.unpipe(upstream).resume();
        }
    }

    function restoreConnections() {
        isRejecting = false;
    }

    async function stopProxy() {
        for (const { client } of connections) client.destroy();
        await once(server.close(), 'close');
    }

    return { url: url.href, resetConnections, stallOpenConnections, restoreConnections, stop: stopProxy };
}
