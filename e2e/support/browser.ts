import { findChromium } from '../../scripts/lib/programs.js';

export const launchOptions = (...args: string[]) => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', ...args],
});
