/** The PushService that keeps its notices in memory and delivers them inside the open app. */
import { instantAt } from '@couple-wallet/core/zones';

// Timers stand still while a device sleeps, so the clock is read again at least this often.
const LONGEST_WAIT_MS = 30_000;

/**
 * A PushService, with `fire(id)` to deliver a notice ahead of its time.
 * @param onNotice called with `{kind, at, ...payload}` for each notice delivered
 */
export function createInAppPush(onNotice) {
  const notices = new Map();
  let timer;

  function fire(id) {
    const notice = notices.get(id);
    if (notices.delete(id)) onNotice(notice);
  }

  function setTimer() {
    clearTimeout(timer);
    if (notices.size === 0) return;
    const next = Math.min(...[...notices.values()].map(({ at }) => Date.parse(at)));
    timer = setTimeout(fireDue, Math.min(next - Date.now(), LONGEST_WAIT_MS));
  }

  function fireDue() {
    for (const { id, at } of [...notices.values()]) if (Date.parse(at) <= Date.now()) fire(id);
    setTimer();
  }

  return {
    fire,
    registerDevice: async () => 'granted',
    scheduled: async () => [...notices.values()].map((notice) => ({ ...notice, armed: true })),
    async schedule(kind, { day, time, zone }, payload) {
      notices.set(payload.id, { kind, at: instantAt(day, time, zone), ...payload });
      setTimer();
      return payload.id;
    },
    async cancel(id) {
      notices.delete(id);
      setTimer();
    },
  };
}
