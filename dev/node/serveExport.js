import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

/** Serves the web export in dev/dist on the loopback interface. Port 0 takes any free port. */
export const serveExport = async (port) => {
    const server = createServer(sirv(join(__dirname, '../dist'), { etag: true, maxAge: 0 }));
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return { server, url: `http://localhost:${server.address().port}` };
};
