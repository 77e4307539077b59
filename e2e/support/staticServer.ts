import { serve, type ServerType } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** The files under these paths have a hash of their contents in their names. */
const IMMUTABLE_PATHS = ['/_expo/*', '/assets/*'];

/** Serves a web export on loopback. Port 0 picks a free port. */
export function serveDirectory(
    directory: string,
    { port = 0, hasFallbackPage = false } = {},
): Promise<{ url: string; server: ServerType }> {
    const app = new Hono();
    app.on('GET', IMMUTABLE_PATHS, async (context, next) => {
        context.header('Cache-Control', 'max-age=31536000, immutable');
        await next();
    });
    app.use(serveStatic({ root: directory }));
    if (hasFallbackPage) app.use(serveStatic({ root: directory, path: 'index.html' }));
    return new Promise((resolve) => {
        const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port }, (address) =>
            resolve({ url: `http://127.0.0.1:${address.port}`, server }),
        );
    });
}
