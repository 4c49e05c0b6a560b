import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// Chromium renders these for the address bar of every context, at about 1 second of CPU time.
const OMNIBOX_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

// The last --disable-features replaces Playwright's own, which also turns off these requests.
const BACKGROUND_REQUEST_FEATURES = [
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** Launches the Chromium that `CHROMIUM_PATH` names, or else `chromium` from `PATH`. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--font-render-hinting=none',
    `--disable-features=${[...OMNIBOX_FEATURES, ...BACKGROUND_REQUEST_FEATURES].join(',')}`,
  ],
};
