import { buildIfStale } from '../../../scripts/lib/build.js';

/** Runs before the tests, since some of them start the built command. */
export const setup = () => buildIfStale(['server']);
