// Fails if a production export holds a stand-in from dev/. Run it after `build`, `build:native` and `build:e2e`.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DEV_EXPORT = 'dev/dist';
const PRODUCTION_EXPORTS = ['dist', 'dist-native/_expo/static/js/ios', 'dist-native/_expo/static/js/android'];

// Markers are ASCII string literals, which survive minification and compilation to Hermes bytecode.
const STAND_IN_MARKERS = ['dev-store-account', 'sampleBanner', 'Loon Lake Coffee'];
const APP_MARKER = 'No purchase found';

/** The app marker, and the stand-in markers in the dev export, are controls: they prove that the search works. */
function listProblems(directory: string, expectedMarkers: string[]): string[] {
  if (!existsSync(directory)) return [`${directory} does not exist. Build it first.`];
  const contents = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));

  return [APP_MARKER, ...STAND_IN_MARKERS].flatMap((marker) => {
    const isFound = contents.some((content) => content.includes(marker));
    if (isFound === expectedMarkers.includes(marker)) return [];
    return isFound ? `${directory} contains "${marker}" from dev/.` : `${directory} lacks the control "${marker}".`;
  });
}

const problems = [
  ...listProblems(DEV_EXPORT, [APP_MARKER, ...STAND_IN_MARKERS]),
  ...PRODUCTION_EXPORTS.flatMap((directory) => listProblems(directory, [APP_MARKER])),
];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log('The production web, iOS and Android bundles hold no stand-in.');
