import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { join } from 'node:path';
import { runExpo } from '../expo-cli';
import { PORT } from '../host/port';
import { hostRoutes } from '../host/routes';

const root = join(import.meta.dirname, '../dist');
await runExpo('export', '--platform', 'web', '--output-dir', root);

const site = new Hono()
  .route('/', hostRoutes)
  .get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }));

serve({ fetch: site.fetch, hostname: '127.0.0.1', port: PORT }, () => {
  console.log(`A production build of Tallyslip is at http://localhost:${PORT}`);
});
