/**
 * The server's time, as well as a device can know it. Its own clock may be set wrong or put right at
 * any moment; its uptime cannot, but stands still while it sleeps, and so gives only a lower bound.
 */

// Smaller differences are the network's delay.
const SLACK_MS = 2000;
/** No app runs on unseen for this long, so a leap of the device's clock beyond it is a slip. */
export const SLIP_MS = 180 * 86_400_000;

/**
 * @param device `{now, uptime}`, both in milliseconds
 * @param kept `{clockOffset, heardAt}` from the last run
 */
export function createServerClock(device, { clockOffset = 0, heardAt = 0 } = {}) {
  let offset = clockOffset;
  let heard = { time: heardAt, uptime: device.uptime() };
  let awayAtStart = Math.max(0, device.now() + offset - heardAt);

  const earliest = () => Math.floor(heard.time + device.uptime() - heard.uptime);

  function now() {
    const [estimate, least] = [device.now() + offset, earliest()];
    const slipped = estimate - least - awayAtStart > SLIP_MS;
    return slipped ? least + awayAtStart : Math.max(estimate, least);
  }

  return {
    now,

    /** What to keep for the next run. */
    state: () => ({ clockOffset: offset, heardAt: heard.time }),

    /** Whether what was kept is so far from the present state that it should be kept again. */
    differsFrom: (kept) =>
      Math.abs(offset - kept.clockOffset) > SLACK_MS ||
      !(Math.abs(heard.time - kept.heardAt) < 3_600_000),

    /** Takes the time on a reply to a call that was sent at `sentAt`, by the device's clock. */
    hear(serverTime, sentAt) {
      // The server stamped its reply at some point of the call, which a sleeping phone stretches
      // to hours. So the offset moves only as far as this call proves it wrong.
      const [least, most] = [serverTime - device.now(), serverTime - sentAt];
      offset = Math.max(least, Math.min(offset, most));
      heard = { time: serverTime, uptime: device.uptime() };
      awayAtStart = 0;
    },

    /** What a change keeps of this moment, to be stamped from later. */
    reading: () => ({
      device: device.now(),
      uptime: device.uptime(),
      offset,
      earliest: earliest(),
    }),

    /**
     * When a reading was taken, now that the server has been heard again. The newest offset is the
     * truest, unless the device's clock has moved since; then what is possible tells which holds.
     */
    timeOf(reading) {
      const unexplained = device.now() - reading.device - (device.uptime() - reading.uptime);
      const mayHaveMoved = [unexplained, offset - reading.offset].every(
        (ms) => Math.abs(ms) > SLACK_MS,
      );
      const possible = (mayHaveMoved ? [reading.offset, offset] : [offset])
        .map((each) => reading.device + each)
        .filter((time) => time >= reading.earliest - SLACK_MS && time <= now() + SLACK_MS);
      const time = possible.length > 0 ? Math.min(...possible) : reading.earliest;
      return Math.max(time, reading.earliest);
    },
  };
}
