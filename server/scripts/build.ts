import { resolve } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

await build({
  absWorkingDir: resolve(import.meta.dirname, '..'),
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
  // core is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@tidemark/core',
  ),
});
