import { Launcher } from 'chrome-launcher';
import { execa } from 'execa';

function findBrowser(): string | undefined {
  try {
    return Launcher.getFirstInstallation();
  } catch {
    // On Linux, finding none is an exception.
    return undefined;
  }
}

/** The Chrome or Chromium on this machine. `CHROME_PATH` names one in an unusual place. */
export const installedBrowser = findBrowser();

export default async function installBrowserIfMissing() {
  if (!installedBrowser) await execa({ preferLocal: true, stdio: 'inherit' })`playwright install --only-shell chromium`;
}
