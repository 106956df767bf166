/** The time zone of the process, which the test files that follow share. */

/** Puts the device in a zone until the test `t` ends. */
export function setDeviceZone(t, zone) {
  const usual = process.env.TZ;
  process.env.TZ = zone;
  t.after(() => (usual ? (process.env.TZ = usual) : delete process.env.TZ));
}
