import { createServer } from 'node:http';

import sirv from 'sirv';

const [directory, host, port] = process.argv.slice(2);

// `single` answers deep links such as /invite/ABC123 with index.html.
createServer(sirv(directory, { single: true })).listen(Number(port), host);
