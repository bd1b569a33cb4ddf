import { chromium } from '@playwright/test';
import { Launcher } from 'chrome-launcher';
import { existsSync } from 'node:fs';

import { npm } from './commands.mjs';

const HOW_TO_GET_ONE = `The browser tests need Chrome or Chromium. None was found, and the download failed.
Install one, then run \`npm test\` again:
  Debian    sudo apt-get install chromium
  macOS     brew install --cask google-chrome
  Windows   winget install Google.Chrome
If you have one already, set CHROME_PATH to its executable.`;

function installedBrowser() {
  try {
    return Launcher.getFirstInstallation();
  } catch {
    return undefined;
  }
}

/** The executable for the browser tests: the one in CHROME_PATH, an installed one, or Playwright's. */
export function findBrowser(): string {
  const named = process.env.CHROME_PATH;
  if (named && !existsSync(named)) throw new Error(`CHROME_PATH names no file: ${named}`);

  const downloaded = chromium.executablePath();
  const found = named || (existsSync(downloaded) ? downloaded : installedBrowser());
  if (found) return found;

  console.log("No Chrome or Chromium was found. Downloading Playwright's Chromium.");
  try {
    npm(['exec', '--', 'playwright', 'install', '--no-shell', 'chromium']);
  } catch {
    throw new Error(HOW_TO_GET_ONE);
  }
  return downloaded;
}
