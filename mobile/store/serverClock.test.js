/** The stamp that a change gets when it is sent. */
import { createServerClock } from './serverClock';

function deviceAt(start) {
  const device = { passed: 0, error: 0 };
  const truth = () => start + device.passed;
  const clock = createServerClock({
    now: () => truth() + device.error,
    uptime: () => device.passed,
  });
  return { device, truth, clock };
}

test('a reply that was read late does not make a later change look early', () => {
  const { device, truth, clock } = deviceAt(Date.parse('2027-03-10T00:00:00Z'));
  device.error = -60_000;
  const [sentAt, stamped] = [truth() + device.error, truth()];
  device.passed += 5000;
  clock.hear(stamped, sentAt);
  const [reading, madeAt] = [clock.reading(), truth()];
  device.passed += 1000;
  clock.hear(truth(), truth() + device.error);
  expect(clock.timeOf(reading)).toBe(madeAt);
});

test('a clock that is changed after a change leaves its time alone', () => {
  const { device, truth, clock } = deviceAt(Date.parse('2027-03-10T00:00:00Z'));
  clock.hear(truth(), truth());
  device.passed += 1000;
  const [reading, madeAt] = [clock.reading(), truth()];
  device.passed += 7_200_000;
  device.error = -3_600_000;
  clock.hear(truth(), truth() + device.error);
  expect(clock.timeOf(reading)).toBe(madeAt);
});
