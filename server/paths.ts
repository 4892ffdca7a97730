import { fileURLToPath } from 'node:url';

// This file and the bundle that holds it (dist/main.js) both lie one folder below the root.
const fromRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const migrationsFolder = fromRoot('server/migrations');
export const webFolder = fromRoot('dist/web');
