// Adds font preloading and the service worker to the output of `expo export -p web`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { generateSW } from 'workbox-build';

const [outputDirectory = 'dist'] = process.argv.slice(2);

function createFontPreloadTags(): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ttf'))
    .map((path) => `<link rel="preload" as="font" crossorigin href="/${path.replaceAll(sep, '/')}">`);
}

const htmlPath = join(outputDirectory, 'index.html');
const registrationScript = readFileSync(join(__dirname, 'register-service-worker.js'), 'utf8');
const headTags = [...createFontPreloadTags(), `<script>${registrationScript}</script>`];
writeFileSync(htmlPath, readFileSync(htmlPath, 'utf8').replace('</head>', `${headTags.join('\n')}</head>`));

void generateSW({
  globDirectory: outputDirectory,
  swDest: join(outputDirectory, 'sw.js'),
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // The defaults skip the fonts, which are under assets/node_modules/, and any bundle over 2 MB.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8e6,
  navigateFallback: '/index.html',
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
}).then(({ count }) => console.log(`The service worker precaches ${count} files.`));
