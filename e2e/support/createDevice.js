import { ENVIRONMENT_PATH } from '../../dev/preview/environment.js';
import { signIn } from './signIn.js';

export const DEVICE_TIME_ZONE = 'Asia/Kolkata';

// Vite's dev server bundles the dependencies during the first page load.
const PAGE_LOAD_TIMEOUT_MS = 120_000;
const SWIPE_STEP_COUNT = 10;

async function waitForFakeDevice(page) {
  await page.waitForFunction(() => window.fakeDevice !== undefined);
}

/** Returns an async function for each control of the fakes in page. */
async function createRemoteControls(page) {
  const controlNames = await page.evaluate(() => Object.keys(window.fakeDevice.controls));
  const callControl = ({ name, args }) => window.fakeDevice.controls[name](...args);
  return Object.fromEntries(
    controlNames.map(name => [name, (...args) => page.evaluate(callControl, { name, args })]),
  );
}

function createPageActions(page, controls) {
  async function reloadWithControl(callControl) {
    await Promise.all([page.waitForEvent('load'), callControl()]);
    await waitForFakeDevice(page);
  }

  async function confirmPicker(label, value) {
    const dialog = page.getByRole('dialog', { name: 'Date and time picker' });
    await dialog.getByLabel(label).fill(value);
    await dialog.getByRole('button', { name: 'OK' }).click();
  }

  return {
    signIn: user => signIn(page, user),
    restartApp: () => reloadWithControl(controls.restartApp),
    closeApp: () => reloadWithControl(controls.closeApp),
    /** Confirms the open date picker with a date such as '2027-01-31'. */
    pickDate: date => confirmPicker('Select date', date),
    /** Confirms the open time picker with a time such as '14:30'. */
    pickTime: time => confirmPicker('Select time', time),
    /** Clicks button and picks file, which is a path or `{ name, mimeType, buffer }`. */
    async pickFile(button, file) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await fileChooser.setFiles(file);
    },
    /** Uses touch events, because a mouse drag also fires the row's press handler. */
    async swipeHorizontally(locator, distance) {
      await locator.hover({ trial: true });
      const { x, y, width, height } = await locator.boundingBox();
      const session = await page.context().newCDPSession(page);
      for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
        const offset = (distance * stepIndex) / SWIPE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', {
          type: stepIndex === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: x + width / 2 + offset, y: y + height / 2 }],
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

/**
 * Opens the app on a new fake phone in its own browser context.
 *
 * @param options.user An account or member from the API client, to sign in as.
 * @param options.time The device's initial time. The clock runs on from it. `advanceClock` requires
 * it, because Playwright must replace the timers before the page loads.
 * @param options.environment Replaces the preview's environment: `{ apiUrl, hasFakePushGateway }`.
 */
export async function createDevice({
  browser,
  previewUrl,
  user,
  colorScheme = 'light',
  width = 390,
  height = 844,
  deviceScaleFactor = 1,
  time,
  environment,
}) {
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor,
    colorScheme,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: DEVICE_TIME_ZONE,
  });
  if (time) {
    await context.clock.install({ time });
  }
  if (environment) {
    await context.route(previewUrl + ENVIRONMENT_PATH, route =>
      route.fulfill({ json: environment }),
    );
  }

  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack || error.message));
  try {
    // A notification banner would cover controls and repeat text that tests look for.
    await page.goto(`${previewUrl}/app.html?banners=off`, { timeout: PAGE_LOAD_TIMEOUT_MS });
    await waitForFakeDevice(page);
    if (user) {
      await signIn(page, user);
    }
  } catch (cause) {
    throw new Error(`the app did not open; page errors: [${pageErrors.join('\n')}]`, { cause });
  }

  async function advanceClock(durationMs) {
    if (!time) {
      throw new Error('advanceClock requires the device option `time`');
    }
    await context.clock.fastForward(durationMs);
  }

  const controls = await createRemoteControls(page);
  return { ...controls, ...createPageActions(page, controls), advanceClock, page, pageErrors };
}
