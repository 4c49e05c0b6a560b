import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the Chromium that `CHROMIUM_PATH` names, or else `chromium` from `PATH`. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};
