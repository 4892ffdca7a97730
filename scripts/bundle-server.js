import fs from 'node:fs';
import { build } from 'esbuild';

// The package's own dependencies are those that hold native code or WebAssembly.
const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['server/main.ts', 'server/**/*.child.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  external: Object.keys(dependencies),
  // Its CommonJS build would bring in a second copy of zod.
  alias: { '@asteasolutions/zod-to-openapi': '@asteasolutions/zod-to-openapi/dist/index.mjs' },
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Node keeps the source in memory. Names stay, for the sake of stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'linked',
  // Bundled CommonJS packages still require Node's own modules.
  banner: {
    js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
  },
  logLevel: 'warning',
});
