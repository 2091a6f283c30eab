import { rm } from 'node:fs/promises'
import { build } from 'esbuild'
import manifest from '../package.json'
import { ensureWebBuild } from './webBuild'

// As deep in the tree as the sources, so that the paths in paths.ts hold in the package too.
const OUT_DIR = 'apps/server/dist'

await ensureWebBuild()
await rm(OUT_DIR, { recursive: true, force: true })
await build({
  entryPoints: { 'pet-trade': 'apps/server/src/cli/main.ts' },
  outdir: OUT_DIR,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // These carry native code or WebAssembly, so npm installs them.
  external: Object.keys(manifest.dependencies),
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'\nconst require = requireFrom(import.meta.url)",
  },
})
