import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the installed Chromium, without its own background requests. */
export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
};
