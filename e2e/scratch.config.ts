import base from '../playwright.config';
export default { ...base, testDir: '.', webServer: undefined, outputDir: '/tmp/observing-results' };
