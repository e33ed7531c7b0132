import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const appDirectory = join(import.meta.dirname, '..');
const outputDirectory = join(appDirectory, 'dist');
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web', ...process.argv.slice(2)], {
  cwd: appDirectory,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

/** The server sends these copies to browsers that accept them. */
async function writeCompressedCopies(path) {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const fileNames = await readdir(outputDirectory, { recursive: true });
const compressibleNames = fileNames.filter((name) => /\.(js|css|html|ttf|wasm)$/.test(name));
await Promise.all(
  compressibleNames.map((name) => writeCompressedCopies(join(outputDirectory, name))),
);
