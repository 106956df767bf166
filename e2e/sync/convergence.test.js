/**
 * The tracker's phone and tablet and her partner's phone go through random changes, outages, lost
 * replies, crashes, wrong clocks, ended sessions and restores.
 *
 * Each file of `steps/` exports `steps`, by name, and perhaps `check({phones, couple, memory,
 * touchedByOthers})` for when all have converged. A step may throw a Problem, and gets:
 * - `phone`, `user`, `isTracker`, `couple`; `choice`, a random number; `serial`, a unique one
 * - `memory`, a Map that its file has to itself for the run
 * - `typed(text)`: the text must end in a record or in "Needs a look", unless it was replaced on a
 *   device that showed it
 * - `hidden(text)`: the other partner must never receive it
 * - `undoable({undo})`: a later step may undo this
 */
import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { readdirSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { mock, test } from 'node:test';
import { sumYen } from '@couple-wallet/core/money';
import { derivedId } from '@couple-wallet/core/records/ids';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { RULES } from '@couple-wallet/core/records/rules';
import fc from 'fast-check';
import { ENGINES } from '../../backend/testing/databases.js';
import { startServer } from '../../backend/testing/startServer.js';
import { backUp, signInAgain } from './testing/backups.js';
import { NOW, assertMatchesServer, phoneOf, syncPhones, twoPhones } from './testing/twoPhones.js';

const RUNS = Number(process.env.SYNC_RUNS ?? 12);
const SEED = Number(process.env.SYNC_SEED ?? 20270106);

const files = readdirSync(new URL('steps', import.meta.url));
const features = await Promise.all(files.map((file) => import(`./steps/${file}`)));

const recordsOn = (phone) =>
  Object.entries(KINDS).map(([kind, { isSkipped }]) =>
    phone.list(kind).filter((record) => !isSkipped?.(record)),
  );
const sentBy = ({ calls }) => calls.flatMap(({ data }) => data?.changes ?? []);
const isRestore = ({ name }) => name === 'restore';

/** What only the server held is lost with it, as on any restore. */
function forgetUnheldTexts({ phones, texts }) {
  const onDisks = phones.flatMap(({ disk }) => [...disk.texts.values()]).join();
  for (const text of texts) if (!onDisks.includes(text)) texts.delete(text);
}

const MISHAPS = {
  setNetwork: ({ phone, choice }) => (phone.network = ['online', 'offline', 'deaf'][choice % 3]),
  async sync({ phone, user }) {
    await phone.sync();
    if (phone.state.status === 'signedOut') await signInAgain(phone, user);
  },
  async crash({ phone, run }) {
    run.undos.delete(phone);
    await phone.restart();
  },
  async undo({ phone, run }) {
    await run.undos.get(phone)?.pop()?.();
  },
  async backUpOrRestore({ run }) {
    if (!run.restore) return void (run.restore = await backUp(run.t, run.server));
    for (const phone of run.phones) await phone.sync();
    forgetUnheldTexts(run);
    await run.restore();
    Object.assign(run, { restore: null, wasRestored: true });
    run.undos.clear();
    return undefined;
  },
  // Signing in compares the whole cache, and a stale copy must not pass for something lost.
  async endSession({ phone, user, run }) {
    await run.server.client(phone.store.connection().token).call('POST', '/auth/logout');
    run.undos.delete(phone);
    await signInAgain(phone, user);
    if (!run.wasRestored) assert.deepEqual(sentBy(phone).filter(isRestore), []);
  },
};

const STEPS = [
  ...features.flatMap((feature) =>
    Object.entries(feature.steps).map(([name, act]) => ({ name, act, feature })),
  ),
];
const mishaps = [
  ...Object.keys(MISHAPS),
  'sync',
  'sync',
  'sync',
  'sync',
  'sync',
  'setNetwork',
  'undo',
];

/** A run keeps to the common steps and one feature's, so that its changes often meet. */
const scripts = fc.constantFrom(...features).chain((focus) => {
  const named = (list) => fc.constantFrom(...list.map((step) => STEPS.indexOf(step)));
  const step = fc.oneof(
    { weight: 4, arbitrary: named(STEPS.filter(({ feature }) => feature === focus)) },
    { weight: 1, arbitrary: named(STEPS) },
    { weight: 3, arbitrary: fc.constantFrom(...mishaps) },
  );
  return fc.array(fc.record({ step, device: fc.nat(2), choice: fc.nat(1000) }), {
    minLength: 70,
    maxLength: 110,
  });
});

async function takeStep(run, { step, device, choice }, serial) {
  const { phones, couple, texts, secrets, undos } = run;
  const phone = phones[device];
  const user = device < 2 ? couple.a : couple.b;
  const { act, feature } = STEPS[step] ?? { act: MISHAPS[step] };
  if (phone.state.status === 'signedOut') await signInAgain(phone, user);
  const isChange = Boolean(feature) || step === 'undo';
  const shown = isChange ? JSON.stringify(recordsOn(phone)) : '';
  const before = new Map(phone.list('expenses').map((expense) => [expense.id, expense]));
  const typedNow = [];
  try {
    await act({
      ...{ run, phone, user, couple, choice, serial, isTracker: device < 2 },
      memory: run.memories.get(feature),
      typed: (text) => (typedNow.push(text), text),
      hidden: (text) => (secrets.push({ text, from: device < 2 ? [2] : [0, 1] }), text),
      undoable(outcome) {
        if (outcome?.undo) undos.set(phone, [...(undos.get(phone) ?? []), outcome.undo]);
        return outcome;
      },
    });
  } catch (error) {
    if (error.name !== 'Problem') throw error;
    return;
  }
  if (!isChange) return;
  const showsNow = JSON.stringify(recordsOn(phone));
  for (const text of texts) {
    if (shown.includes(text) && !showsNow.includes(text)) texts.delete(text);
  }
  for (const text of typedNow) if (showsNow.includes(text)) texts.add(text);
  for (const [id, expense] of feature ? before : []) {
    if (phone.get('expenses', id) !== expense) run.touched.push({ id, feature });
  }
  // What a step set going in the background must not race the next.
  await phone.quiet();
}

/** Ids that are the same in every run, since steps pick records by the order of their ids. */
function idsOf(name) {
  let count = 0;
  return () => derivedId(name, (count += 1));
}

/** With `inStep`, every device has seen all that came before each of its changes. */
async function play(t, engine, script, { inStep } = {}) {
  const server = await startServer({ engine, now: NOW, settings: { rateLimit: false } });
  const serversIds = mock.method(crypto, 'randomUUID', idsOf('server'));
  syncBuiltinESMExports();
  const couple = await twoPhones(null, server);
  const phones = [couple.phoneA, await phoneOf(null, server, couple.a), couple.phoneB];
  for (const [index, phone] of phones.entries()) phone.newId = idsOf(`phone ${index}`);
  const users = [couple.a, couple.a, couple.b];
  const memories = new Map(features.map((feature) => [feature, new Map()]));
  const run = { t, server, couple, phones, memories };
  Object.assign(run, { texts: new Set(), secrets: [], undos: new Map(), touched: [] });
  try {
    for (const [index, each] of script.entries()) {
      server.clock.advance(1000 + each.choice * 100);
      if (inStep && !STEPS[each.step] && each.step !== 'undo') continue;
      await takeStep(run, each, index + 1);
      if (!inStep) continue;
      for (const phone of [phones[each.device], ...phones]) await phone.sync();
      const kept = phones.flatMap((phone) => phone.list('keptChanges'));
      // The partner can delete a surprise, and never sees its text.
      const isLost = ({ reason, record }) => reason === 'overwritten' && !record?.hiddenBy;
      assert.deepEqual(kept.filter(isLost), []);
    }
    for (const [index, phone] of phones.entries()) await signInAgain(phone, users[index]);
    await syncPhones(...phones);

    for (const phone of phones) {
      await assertMatchesServer(phone, server.client(phone.store.connection().token));
      const [paidIn, spent] = ['deposits', 'expenses'].map((kind) => sumYen(phone.list(kind)));
      assert.equal(phone.state.balance, paidIn - spent);
      const faults = phone.refusals.filter(({ problem }) => problem.code === 'server_error');
      assert.deepEqual([phone.state.trouble, faults], [null, []]);
    }
    const shown = JSON.stringify(phones.map(recordsOn));
    for (const text of run.texts) assert.ok(shown.includes(text), `"${text}" is nowhere`);
    const received = phones.map(({ replies }) => JSON.stringify(replies));
    for (const { text, from } of run.secrets) {
      assert.ok(!from.some((device) => received[device].includes(text)), `"${text}" was revealed`);
    }
    for (const feature of features) {
      const touchedByOthers = (id) =>
        run.touched.some((each) => each.id === id && each.feature !== feature);
      await feature.check?.({ phones, couple, memory: memories.get(feature), touchedByOthers });
    }
    return phones.flatMap(sentBy);
  } finally {
    for (const phone of phones) await phone.kill();
    await server.close();
    serversIds.mock.restore();
    syncBuiltinESMExports();
  }
}

const sent = new Set();

for (const [index, engine] of ENGINES.entries()) {
  test(`three devices converge, and lose and reveal nothing, on ${engine}`, async (t) => {
    const property = fc.asyncProperty(scripts, async (script) => {
      for (const { name } of await play(t, engine, script)) sent.add(name);
    });
    const numRuns = engine === 'postgres' ? Math.ceil(RUNS / 3) : RUNS;
    await fc.assert(property, { seed: SEED + index, numRuns, endOnFailure: true, unbiased: true });
  });
}

test('no text needs a look where nobody wrote unseen', async (t) => {
  const property = fc.asyncProperty(scripts, async (script) => {
    await play(t, 'memory', script, { inStep: true });
  });
  const numRuns = Math.ceil(RUNS / 3);
  await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true, unbiased: true });
});

test('those runs, or a few more, send every named change', async (t) => {
  const unsent = () => Object.keys(RULES.changes).filter((name) => !sent.has(name));
  for (const script of fc.sample(scripts, { seed: SEED - 1, numRuns: 30, unbiased: true })) {
    if (unsent().length === 0) break;
    for (const { name } of await play(t, 'memory', script)) sent.add(name);
  }
  assert.deepEqual(unsent(), []);
});
