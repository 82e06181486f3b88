import { defineConfig } from '@playwright/test';
import which from 'which';

const EXPORT_URL = 'http://localhost:8089';

/** Set PREVIEW_URL to the address of a running preview to skip the export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
    // Concurrent runs would otherwise clear each other's output directory.
    outputDir: `../test-results/${(process.env.E2E_RUN_ID ??= String(process.pid))}`,
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 15_000 },
    projects: [
        { name: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testDir: 'screenshots', timeout: 600_000, use: { reducedMotion: 'reduce' } },
    ],
    use: {
        baseURL: previewUrl ?? EXPORT_URL,
        actionTimeout: 20_000,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
            args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
        },
    },
    webServer: previewUrl
        ? undefined
        : {
              command: 'npm run serve:export',
              cwd: '../dev',
              url: EXPORT_URL,
              timeout: 900_000,
          },
});
