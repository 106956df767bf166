/** What the partner and a doctor are shown, in a browser against the real server. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { seededChance } from '../../backend/demo/chance.js';
import { sampleLogs } from '../../backend/demo/sampleLogs.js';
import { checkBothSchemes, storedText, type } from '../testing/steps.js';
import { startWorld } from '../testing/world.js';
import { coupleWith, openHealth, starts } from './testing/tracker.js';

const TODAY = '2027-03-17';

let world;
before(async () => {
  world = await startWorld({ now: `${TODAY}T08:00:00+09:00` });
});
after(() => world.close());

/** Records every reply from now on, and returns a function that gives them with all that is stored. */
function watchDevice({ context }) {
  const replies = [];
  context.on('requestfinished', (request) => {
    if (!['xhr', 'fetch'].includes(request.resourceType())) return;
    replies.push(
      request
        .response()
        .then((reply) => reply.text())
        .catch(() => ''),
    );
  });
  return {
    received: async () => (await Promise.all(replies)).join(),
    stored: () => storedText({ context }),
  };
}

/** Waits until the device has stored this text, or has dropped it. */
async function untilStored(device, text, expected) {
  const deadline = Date.now() + 15_000;
  while ((await device.stored()).includes(text) !== expected) {
    assert.ok(Date.now() < deadline, `"${text}" should be stored: ${expected}`);
  }
}

test('a private note and a pause’s reason never reach the partner’s device', async (t) => {
  const { a, b } = await coupleWith(world, starts('2027-01-23', '2027-02-20'));
  const partner = await openHealth(world, t, { user: b });
  await partner.sees('Period expected in about 3 days');
  const device = watchDevice(partner);
  const tracker = await openHealth(world, t, { user: a });
  const note = tracker.control('textbox', 'Note');

  await tracker.press('Log today');
  await tracker.sees('Ben can see this log.');
  await note.fill('between me and my diary');
  await tracker.control('switch', 'Keep this note private').click();
  await tracker.sees('Ben can see this log, but not your note.');
  await tracker.choose('Mood', 'Low');
  await tracker.press('Save');
  await tracker.openDay('2027-03-16');
  await note.fill('bring soup');
  await tracker.press('Save');
  await partner.sees('Mood: Low');
  await partner.sees('bring soup');

  await tracker.press('Pause predictions');
  await tracker.page.getByLabel('Pause from').fill('2027-03-10');
  await tracker.control('textbox', 'Reason (optional)').fill('my own reasons');
  await tracker.press('Pause');
  await partner.sees('Predictions are paused');
  await partner.seesNo('Mar 20');

  await untilStored(device, 'bring soup', true);
  assert.match(await device.received(), /bring soup/);
  assert.doesNotMatch((await device.received()) + (await device.stored()), /my diary|own reasons/);

  await tracker.press('What I share');
  await tracker.control('switch', 'Notes').click();
  await tracker.press('See it as Ben does');
  await tracker.sees('This is what Ben sees');
  await tracker.seesNo('bring soup');
  await partner.seesNo('bring soup');
  await untilStored(device, 'bring soup', false);

  await tracker.press('Back to my view');
  await tracker.control('button', 'Resume predictions').first().click();
  await tracker.press('Resume');
  await tracker.sees('Log a period start to see predictions.');
  await tracker.press('Period started');
  await partner.sees('Apr 14');
});

test('she is asked once what she shares, and he learns of the start and what helps', async (t) => {
  const { a, b } = await coupleWith(world, starts('2027-02-20'));
  const partner = await world.openPhone(t, { user: b });
  const tracker = await openHealth(world, t, { user: a });
  await tracker.press('What helps me');
  await tracker.press('A warm drink');
  await tracker.press('Save');
  await partner.sees('A warm drink');

  await tracker.openTab('Home');
  await tracker.press('Preview Ben’s screen');
  await tracker.sees('This is what Ben sees');
  await tracker.sees('What helps Aoi');
  await tracker.press('Back to my view');
  await tracker.press('Choose what to share');
  await tracker.control('switch', 'Tell Ben when a period starts').click();
  await tracker.press('Close');
  await tracker.seesNo('What will you share with Ben?');

  await tracker.press('Log today');
  await tracker.choose('Period', 'Start');
  await tracker.press('Add a sign');
  await tracker.press('Painkiller');
  await tracker.control('textbox', 'Name').press('Enter');
  await tracker.control('checkbox', 'Painkiller').waitFor();
  await tracker.control('textbox', 'Name').waitFor({ state: 'detached' });
  await tracker.press('Save');
  await partner.sees('Period, day 1');
  await partner.sees(/period has started/);
  await partner.openTab('Health');
  await partner.sees('A warm drink');
  await partner.sees('Period start · Medium flow · Painkiller');
});

test('her first temperature, logged offline on day 2, is charted and leaves the period going', async (t) => {
  const { a, b } = await coupleWith(world, starts('2027-03-16'));
  const tracker = await openHealth(world, t, { user: a, installed: true });
  await tracker.sees('Period, day 2');
  await tracker.goOffline();
  await tracker.press('Log today');
  await type(tracker, 'Basal temperature', '3652');
  await tracker.press('Save');
  await tracker.page.getByTestId('temperature-chart').waitFor();
  await tracker.goOnline();

  const partner = await openHealth(world, t, { user: b });
  await partner.sees('36.52 °C');
  await partner.sees('Period, day 2');
});

const aYearOfLogs = () =>
  sampleLogs({ chance: seededChance(3), today: TODAY, trackerId: 'any' }, 400).map(
    ({ fields }) => fields,
  );

test('the summary for a doctor is a page of figures and one of charts, and a name stays text', async (t) => {
  const { a } = await coupleWith(world, aYearOfLogs());
  await a.patch('/me', { displayName: '<img src=x>Aoi' });
  const reason = '妊'.repeat(100);
  const pauses = ['2024', '2025'].map((year) => ({
    from: `${year}-01-01`,
    to: `${year}-06-01`,
    reason,
  }));
  await a.patch(`/tracking/${a.id}`, { pauses });
  const phone = await openHealth(world, t, { user: a });
  await phone.press('Summary for a doctor');
  // Headless Chromium shows no dialog, so the frame is read at the moment it would be printed.
  const printed = phone.page.evaluate(
    () =>
      new Promise((resolve) => {
        const append = document.body.append.bind(document.body);
        document.body.append = (frame) => {
          append(frame);
          const page = frame.contentDocument;
          frame.contentWindow.print = () => {
            // A phone's browser may fire this before it has drawn the page.
            frame.contentWindow.dispatchEvent(new Event('afterprint'));
            resolve({
              body: page.body.innerHTML,
              css: [...page.adoptedStyleSheets[0].cssRules].map((rule) => rule.cssText).join(''),
            });
          };
        };
      }),
  );
  await phone.press('Print or save as PDF');
  const { body, css } = await printed;
  await phone.press('Close');
  await phone.page.locator('iframe').waitFor({ state: 'detached' });

  const paper = await phone.context.newPage();
  // No doctype, as in the frame.
  await paper.setContent(`<style>${css}</style>${body}`);
  await paper.getByText('<img src=x>Aoi').first().waitFor();
  assert.equal(await paper.getByRole('row').count(), 13);
  assert.equal(await paper.getByRole('figure').count(), 3);
  for (const format of ['A4', 'Letter']) {
    assert.match((await paper.pdf({ format })).toString('latin1'), /\/Count 2\b/);
  }
});

test('a year of logs passes axe-core in both schemes', async (t) => {
  const { a } = await coupleWith(world, aYearOfLogs());
  const phone = await openHealth(world, t, { user: a });
  await phone.page.getByTestId('temperature-chart').waitFor();
  await checkBothSchemes(phone);
});

test('after an unlink, her own logs are still hers to open, and shown to nobody', async (t) => {
  const { a } = await coupleWith(world, starts('2027-02-20'));
  await a.post('/couples/unlink');
  const { page, sees } = await world.openPhone(t, { user: a });
  await page.getByRole('button', { name: 'My health log' }).click();
  await sees('Mar 20');
  await page.getByRole('button', { name: 'Log today' }).click();
  await sees('Only you can see this log.');
});
