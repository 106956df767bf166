/**
 * The tracker logs, corrects and changes what she shares, as her screens would.
 * A private note is hidden for good. What a switch hid may be sent once she next turns that on, so it
 * waits in `memory` until then, and must not have reached the partner by that moment.
 */
import assert from 'node:assert/strict';
import { HISTORY_SWITCH, audienceOfPeriod, audiencesOn } from '@couple-wallet/core/cycle/audience';
import { byDay } from '@couple-wallet/core/cycle/cycles';
import { logsBetween, periodFrom } from '@couple-wallet/core/cycle/periods';
import { predictCycle } from '@couple-wallet/core/cycle/prediction';
import { logForPartner, sharingOf } from '@couple-wallet/core/cycle/sharing';
import { signIdFor } from '@couple-wallet/core/cycle/signs';
import { addDays } from '@couple-wallet/core/days';
import { TODAY } from '../testing/twoPhones.js';

const SWITCHES = ['shareNotes', 'shareTemperature', HISTORY_SWITCH];
// Few days, so that her two devices often meet on one.
const DAYS = [0, -1, -2, -29].map((offset) => addDays(TODAY, offset));

const pick = (list, choice) => list[choice % list.length];

/** What one of her devices shows: `{logs, sharing, day, log}`, for the step's day. */
function screenOf({ phone, user, choice = 0 }) {
  const logs = phone.list('logs').filter(({ userId }) => userId === user.id);
  const sharing = sharingOf(phone.state.me, phone.get('tracking', user.id));
  const day = pick(DAYS, Math.floor(choice / 7));
  return { logs, sharing, day, log: logs.find((each) => each.day === day) };
}

function assertStillHidden({ couple, memory }) {
  const received = JSON.stringify(couple.phoneB.replies);
  for (const [text, hiddenBy] of memory) {
    assert.ok(hiddenBy.length === 0 || !received.includes(text), `${text} was revealed`);
  }
}

/** Saves the form. `traces` are, by value, text that would show that the partner got it. */
async function saveForm(step, fields, traces = {}) {
  const { sharing, day, log } = screenOf(step);
  const audiences = audiencesOn(log, sharing);
  for (const [name, text] of Object.entries(traces))
    step.memory.set(text, audiences[name].hiddenBy);
  await step.phone.change('saveLog', { day, fields, audiences });
}

/** One of the periods on her screen, as `{first, last}`, or undefined. */
function shownPeriod(step) {
  const { logs } = screenOf(step);
  const start = pick(logs.filter((log) => log.periodFlag === 'start').sort(byDay), step.choice);
  return start && periodFrom(start, logs);
}

function audienceOver(step, { first, last }) {
  const { logs, sharing } = screenOf(step);
  return audienceOfPeriod(logsBetween(logs, first, last), sharing);
}

const change = async (step, name, args) => step.undoable(await step.phone.change(name, args));

const hers = {
  writeNote(step) {
    const note = step.typed(`note ${step.serial}.`);
    return saveForm(step, { note, notePrivate: false }, { note });
  },
  writeSecret: (step) =>
    saveForm(step, { note: step.typed(step.hidden(`secret ${step.serial}.`)), notePrivate: true }),
  writeNoteToShareLater(step) {
    const note = step.typed(`for later ${step.serial}.`);
    return saveForm(step, { note, notePrivate: true }, { note });
  },
  async shareNote(step) {
    const { note = '' } = screenOf(step).log ?? {};
    if (note.startsWith('for later')) await saveForm(step, { note, notePrivate: false });
  },
  takeTemperature(step) {
    const basalTemp = (3500 + step.serial) / 100;
    return saveForm(step, { basalTemp }, { basalTemp: `"basalTemp":${basalTemp},` });
  },
  setFlow: (step) =>
    saveForm(
      step,
      step.choice % 3
        ? { periodFlag: 'start', flow: 'heavy' }
        : { periodFlag: 'none', flow: 'none' },
    ),
  clearDay: (step) => change(step, 'clearDay', { day: screenOf(step).day }),

  markPeriod(step) {
    const last = screenOf(step).day;
    const period = { first: addDays(last, -(step.choice % 3)), last };
    const nearby = pick([undefined, 'same', 'wrong', 'separate'], step.serial);
    return change(step, 'markPeriod', { ...period, nearby, audience: audienceOver(step, period) });
  },
  continuePeriod(step) {
    const { day } = screenOf(step);
    const audience = audienceOver(step, { first: day, last: day });
    return change(step, 'continuePeriod', { day, audience });
  },
  async movePeriod(step) {
    const from = shownPeriod(step);
    if (!from) return;
    const [first, last] = [from.first, from.last].map((day) => addDays(day, -1));
    await change(step, 'movePeriod', { from, first, last, audience: audienceOver(step, from) });
  },
  async removePeriod(step) {
    const period = shownPeriod(step);
    if (period) await change(step, 'removePeriod', period);
  },
  async answerCycle(step) {
    const day = shownPeriod(step)?.first;
    if (day) await change(step, 'answerCycle', { day, excludeCycle: step.serial % 2 === 0 });
  },
  async logOwnSign(step) {
    const { phone, user, choice } = step;
    const name = pick(['Acne', 'Painkiller'], choice);
    const id = signIdFor(phone.list('signs'), user.id, name);
    await phone.change('addSign', { id, name });
    await saveForm(step, { signs: [id] });
  },

  async flipSwitch(step) {
    const { phone, user, couple, choice, memory } = step;
    const name = pick(SWITCHES, choice);
    const turnsOn = !phone.get('tracking', user.id)[name];
    assertStillHidden(step);
    for (const [text, hiddenBy] of turnsOn ? memory : []) {
      memory.set(
        text,
        hiddenBy.filter((other) => other !== name),
      );
    }
    const value = name === HISTORY_SWITCH ? (turnsOn ? couple.coupleId : null) : turnsOn;
    await phone.save('tracking', null, { [name]: value });
  },
  async flipRole({ phone, choice }) {
    await phone.store.call({ method: 'PATCH', url: '/me', data: { isTracker: choice % 3 > 0 } });
    await phone.sync();
  },
};

export const steps = Object.fromEntries(
  Object.entries(hers).map(([name, act]) => [name, (step) => step.isTracker && act(step)]),
);

/** He holds exactly what her preview shows, and the estimate that her logs give. */
export function check({ phones: [herPhone, , hisPhone], couple, memory }) {
  assertStillHidden({ couple, memory });
  const { logs, sharing } = screenOf({ phone: herPhone, user: couple.a });
  const comparable = (copies) => copies.map(({ revision, ...copy }) => copy).sort(byDay);
  assert.deepEqual(
    comparable(screenOf({ phone: hisPhone, user: couple.a }).logs),
    comparable(logs.flatMap((log) => logForPartner(log, sharing, herPhone.list('signs')) ?? [])),
  );
  const expected = sharing.coupleId && predictCycle(logs, sharing.tracking.pauses);
  assert.equal(hisPhone.state.prediction?.nextPeriodStart, expected?.nextPeriodStart);
}
