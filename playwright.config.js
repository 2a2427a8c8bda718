const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./dev/node/chromium');

const port = Number(process.env.TEST_PORT ?? 8099);

module.exports = defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    // A test spends part of its time waiting, so one extra worker keeps the cores busy.
    workers: availableParallelism() + 1,
    timeout: 120000,
    expect: { timeout: 20000 },
    reporter: 'list',
    webServer: { command: `npx tsx dev/commands/serve.js --port ${port}`, port },
    use: {
        baseURL: `http://localhost:${port}`,
        viewport: { width: 390, height: 844 },
        timezoneId: 'Europe/London',
        locale: 'en-GB',
        actionTimeout: 30000,
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: getLaunchOptions(),
    },
});
