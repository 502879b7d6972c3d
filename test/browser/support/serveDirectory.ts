import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves `directory` on a free local port, to any origin. /blank is an empty page. */
export async function serveDirectory(directory) {
  const serveFile = sirv(directory, { dev: true });
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.url === '/blank') {
      response.setHeader('Content-Type', 'text/html');
      response.end(
        '<!doctype html><html lang="en"><title>Host</title><link rel="icon" href="data:,"><body>',
      );
    } else {
      serveFile(request, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
