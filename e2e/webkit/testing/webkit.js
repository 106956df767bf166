/** One person's WebKit, the engine of every browser on an iPhone, driven by plain WebDriver. */
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { start } from '../../../scripts/support/commands.js';
import { freePort } from '../../../scripts/support/ports.js';
import { findProgram } from '../../../scripts/support/programs.js';

const WAIT_MS = 30_000;

/** Why WebKit cannot run here, or false if it can. */
export const missingWebKit =
  !(findProgram('WebKitWebDriver') && findProgram('Xvfb')) &&
  'needs WebKitGTK: apt-get install webkit2gtk-driver xvfb';

/** The first result of `attempt` that is neither a failure nor falsy. */
async function eventually(wanted, attempt) {
  const deadline = Date.now() + WAIT_MS;
  let cause;
  while (Date.now() < deadline) {
    const result = await attempt().catch((error) => void (cause = error));
    if (result) return result;
    await pause(100);
  }
  throw new Error(`Timed out waiting for ${wanted}`, { cause });
}

function launch(command, options) {
  const child = start(command, { stdio: 'ignore', ...options });
  const ended = once(child, 'exit');
  return { child, stop: () => (child.kill(), ended) };
}

// Runs in the page. A sheet comes after the page under it, so the last of a name is on top.
function findByName(selector, name) {
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  return [...document.querySelectorAll(selector)].findLast(
    (element) =>
      nameOf(element) === name &&
      element.getClientRects().length > 0 &&
      !element.closest('[inert]'),
  );
}

/** Opens `url` in a browser with a screen and a home folder of its own. It closes with the test `t`. */
export async function openWebKit(t, url) {
  const home = mkdtempSync(path.join(tmpdir(), 'wallet-webkit-'));
  const stops = [() => rmSync(home, { recursive: true, maxRetries: 5 })];
  t.after(async () => {
    for (const stop of stops.reverse()) await stop();
  });

  const screen = launch(
    ['Xvfb', '-displayfd', '1', '-screen', '0', '600x1000x24', '-nolisten', 'tcp'],
    {
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  stops.push(screen.stop);
  const [display] = await once(screen.child.stdout, 'data');
  const port = await freePort();
  const env = { DISPLAY: `:${Number(display)}`, HOME: home, LANG: 'C.UTF-8' };
  stops.push(launch(['WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`], { env }).stop);

  async function send(method, route, body) {
    const reply = await fetch(`http://127.0.0.1:${port}${route}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  await eventually('the driver', () => send('GET', '/status'));
  const { sessionId } = await send('POST', '/session', { capabilities: {} });
  stops.push(() => send('DELETE', `/session/${sessionId}`));
  const post = (route, body = {}) => send('POST', `/session/${sessionId}${route}`, body);
  const evaluate = (work, ...args) =>
    post('/execute/sync', { script: `return (${work})(...arguments)`, args });

  const actOn = (selector, name, action, body) =>
    eventually(name, async () => {
      const element = await evaluate(findByName, selector, name);
      if (element) await post(`/element/${Object.values(element)[0]}/${action}`, body);
      return element;
    });
  const until = (wanted, work, ...args) => eventually(wanted, () => evaluate(work, ...args));

  await post('/window/rect', { x: 0, y: 0, width: 450, height: 950 });
  await post('/url', { url });
  return {
    until,
    reload: () => post('/refresh'),
    /** Clicks a control, once nothing is sliding. */
    async press(name) {
      const isStill = () =>
        document
          .getAnimations()
          .every(
            ({ playState, effect }) =>
              playState !== 'running' || effect.getComputedTiming().endTime === Infinity,
          );
      await until('stillness', isStill);
      await actOn('[role=button], [role=radio], [role=tab]', name, 'click');
    },
    type: (label, text) => actOn('input', label, 'value', { text }),
    /** Waits until the page shows this text. */
    sees: (text) => until(text, (wanted) => document.body.innerText.includes(wanted), text),
    /** The text of the element with this test id, once there is one. */
    textOf: (id) =>
      until(id, (wanted) => document.querySelector(`[data-testid="${wanted}"]`)?.textContent, id),
  };
}
