// Serves the web export in dev/dist on the loopback interface.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8080' } } });
const exportDirectory = fileURLToPath(new URL('../dev/dist', import.meta.url));

const server = createServer(sirv(exportDirectory, { etag: true, maxAge: 0 }));
server.listen(Number(values.port), '127.0.0.1', () =>
    console.log(`Oakrise is at http://localhost:${server.address().port}`),
);
