import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { etag, RETAINED_304_HEADERS } from 'hono/etag';
import { type FileHandle, open } from 'node:fs/promises';
import { finished } from 'node:stream';
import { getFileVersion, type ListPublishedScenes } from './sceneDirectory';

const CHUNK_BYTES = 64 * 1024;
/** Clients revalidate each time, so that the app notices when it is offline; a CDN need not. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=60, must-revalidate';

// Readable.toWeb() in Node 20 counts its high-water mark in chunks, and so buffers whole files.
function streamFile(file: FileHandle): ReadableStream<Uint8Array> {
    return new ReadableStream(
        {
            async pull(controller) {
                const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(CHUNK_BYTES));
                if (bytesRead === 0) controller.close();
                else controller.enqueue(buffer.subarray(0, bytesRead));
            },
        },
        { highWaterMark: 0 },
    );
}

export function createCatalogueApp(listScenes: ListPublishedScenes) {
    const app = new Hono<{ Bindings: HttpBindings }>();
    app.use(cors({ allowMethods: ['GET', 'HEAD'], exposeHeaders: ['ETag'] }));
    app.use(etag({ retainedHeaders: ['access-control-allow-origin', ...RETAINED_304_HEADERS] }));

    app.get('/health', async (context) => {
        const health = { status: 'ok', sceneCount: (await listScenes()).length };
        return context.json(health, 200, { 'Cache-Control': 'no-store' });
    });

    app.get('/scenes', async (context) => {
        const listings = (await listScenes()).map((scene) => scene.listing);
        return context.json(listings, 200, { 'Cache-Control': CACHE_CONTROL });
    });

    app.get('/scenes/:remoteKey/file', async (context) => {
        const remoteKey = context.req.param('remoteKey');
        const scene = (await listScenes()).find(({ listing }) => listing.remoteKey === remoteKey);
        if (!scene) return context.notFound();

        const file = await open(scene.path);
        // Also covers responses whose body is never read: HEAD, 304 and dropped connections.
        finished(context.env.outgoing, () => void file.close());
        if (getFileVersion(await file.stat()) !== scene.fileVersion) {
            return context.json({ error: 'Scene is being replaced' }, 503, { 'Retry-After': '1' });
        }
        return context.body(streamFile(file), 200, {
            'Content-Type': 'application/octet-stream',
            'Content-Length': String(scene.listing.sizeBytes),
            'Content-Disposition': `attachment; filename="${remoteKey}.beatslate"`,
            'Cache-Control': CACHE_CONTROL,
            ETag: scene.etag,
        });
    });

    app.notFound((context) => context.json({ error: 'Not found' }, 404));
    return app;
}
