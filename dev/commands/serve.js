import { parseArgs } from 'node:util';
import { serveExport } from '../node/serveExport';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8080' } } });

serveExport(Number(values.port)).then(({ url }) => console.log(`Oakrise is at ${url}`));
