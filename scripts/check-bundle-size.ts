import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const OUTPUT_DIRECTORY = 'dist';
const MAX_GZIPPED_BYTES = 500_000;

const html = readFileSync(join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
const scriptPaths = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path = '']) => join(OUTPUT_DIRECTORY, path));
const gzippedBytes = scriptPaths.reduce((total, path) => total + gzipSync(readFileSync(path)).length, 0);

console.log(
  `First-load JavaScript: ${Math.round(gzippedBytes / 1000)} kB gzipped (limit ${MAX_GZIPPED_BYTES / 1000} kB)`,
);
if (scriptPaths.length === 0 || gzippedBytes > MAX_GZIPPED_BYTES) process.exit(1);
