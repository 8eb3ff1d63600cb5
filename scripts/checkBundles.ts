/* Checks the size and the sources of each bundle that `npm run build` wrote. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 5_300_000;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const metadata: ExportMetadata = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
  const byteCount = statSync(`dist/${bundle}`).size;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));
  const devSources = sources.filter((source) => source.startsWith('/dev/'));

  assert.ok(sources.includes('/index.tsx'), `The ${platform} bundle lacks the release entry`);
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${byteCount} bytes, nothing from dev/`);
}
