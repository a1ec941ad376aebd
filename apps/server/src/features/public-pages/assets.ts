import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const assets = [
  { name: 'page.css', contentType: 'text/css; charset=utf-8', specifier: '../../../assets/page.css' },
  { name: 'logo.svg', contentType: 'image/svg+xml', specifier: '../../../assets/logo.svg' },
  { name: 'icon.png', contentType: 'image/png', specifier: '../../../assets/icon.png' },
  {
    name: 'bricolage-800.ttf',
    contentType: 'font/ttf',
    specifier: '@expo-google-fonts/bricolage-grotesque/800ExtraBold/BricolageGrotesque_800ExtraBold.ttf',
  },
  {
    name: 'figtree-500.ttf',
    contentType: 'font/ttf',
    specifier: '@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf',
  },
  {
    name: 'figtree-700.ttf',
    contentType: 'font/ttf',
    specifier: '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
  },
];

export function registerAssetRoutes(app: FastifyInstance): void {
  const require = createRequire(import.meta.url);
  for (const { name, contentType, specifier } of assets) {
    const filePath = require.resolve(specifier);
    app.get(`/assets/${name}`, { schema: { hide: true } }, (_request, reply) => {
      reply.type(contentType).header('cache-control', 'public, max-age=3600');
      return readFile(filePath);
    });
  }
}
