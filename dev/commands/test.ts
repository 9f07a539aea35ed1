import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

const RESULTS = 'test-results';

/** Each runner, with what makes it write its report. Playwright's configuration says that. */
const SUITES = {
  unit: `--reporter=default --reporter=json --outputFile=${RESULTS}/unit.json`,
  phone: `--json --outputFile=${RESULTS}/phone.json`,
  browser: '',
};

function countsIn(reportFile: string): { passed: number; failed: number } {
  if (!existsSync(reportFile)) return { passed: 0, failed: 0 };
  const { stats, numPassedTests, numFailedTests } = JSON.parse(readFileSync(reportFile, 'utf8'));
  return stats
    ? { passed: stats.expected + stats.flaky, failed: stats.unexpected }
    : { passed: numPassedTests, failed: numFailedTests };
}

rmSync(RESULTS, { recursive: true, force: true });
mkdirSync(RESULTS);

let [passed, failed] = [0, 0];
for (const [suite, flags] of Object.entries(SUITES)) {
  const { status } = spawnSync(`npm run test:${suite} -- ${flags}`, {
    shell: true,
    stdio: 'inherit',
  });
  const counts = countsIn(`${RESULTS}/${suite}.json`);
  passed += counts.passed;
  // A runner can fail with no failed test, as when a file does not load.
  failed += Math.max(counts.failed, status === 0 ? 0 : 1);
}

console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
