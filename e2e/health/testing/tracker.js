/** A couple with some logs, and the few moves that every health test makes. */
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { control, dayCell } from '../../testing/steps.js';

export const starts = (...days) => days.map((day) => ({ day, periodFlag: 'start' }));

/** A linked couple whose tracker, `a`, has these logs. */
export async function coupleWith(world, logs = []) {
  const couple = await world.linkCouple();
  if (logs.length > 0) {
    await world.seed(
      couple.a,
      logs.map((fields) => ({ kind: 'logs', fields })),
    );
  }
  return couple;
}

/** A signed-in phone on the Health tab, with `press`, `choose` and `openDay`. */
export async function openHealth(world, t, options) {
  const phone = await world.openPhone(t, options);
  await phone.openTab('Health');
  return {
    ...phone,
    control: (role, name) => control(phone, role, name),
    press: (name) => control(phone, 'button', name).click(),
    choose: (group, name) =>
      control(phone, 'radiogroup', group).getByRole('radio', { name }).click(),
    openDay: (day) => dayCell(phone, day).click(),
  };
}

/** Waits until the server holds these values of one field, by day. */
export async function serverHolds(user, field, expected) {
  let held;
  for (let tries = 0; tries < 300 && !isDeepStrictEqual(held, expected); tries++) {
    if (held) await sleep(30);
    const { items } = await user.get('/logs');
    held = Object.fromEntries(items.map((log) => [log.day, log[field]]));
  }
  assert.deepEqual(held, expected);
}
