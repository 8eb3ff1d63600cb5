/* Captures every scenario from the static preview. An argument selects names by regular expression. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';

import serveFiles from 'serve-handler';

import { launchChromium } from '../launchChromium';
import { captureScenario, type CaptureJob } from './capture';
import { SCENARIOS } from './scenarios';

const PREVIEW_DIRECTORY = 'dev/dist';
const OUTPUT_DIRECTORY = 'screenshots';

function listJobs(namePattern: RegExp): CaptureJob[] {
  return SCENARIOS.filter(({ name }) => namePattern.test(name)).flatMap((scenario) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      scenario,
      colorScheme,
      outputPath: `${OUTPUT_DIRECTORY}/${scenario.name}.${colorScheme}.png`,
    })),
  );
}

async function captureScreenshots(namePattern: RegExp): Promise<void> {
  const server = createServer((request, response) =>
    serveFiles(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const pendingJobs = listJobs(namePattern);
  const jobCount = pendingJobs.length;
  let problemCount = 0;

  // Each worker has a browser of its own, because the pages of one browser share a clipboard.
  async function runWorker(): Promise<void> {
    const browser = await launchChromium();
    for (let job = pendingJobs.shift(); job !== undefined; job = pendingJobs.shift()) {
      for (const problem of await captureScenario(browser, baseUrl, job)) {
        console.error(`${job.outputPath}: ${problem}`);
        problemCount += 1;
      }
    }
    await browser.close();
  }

  await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
  server.close();
  console.log(`${jobCount} screenshots in ${OUTPUT_DIRECTORY}/, ${problemCount} problems`);
  process.exitCode = problemCount === 0 ? 0 : 1;
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
