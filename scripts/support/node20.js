/** Loaded into Expo, whose progress bar calls this and crashes on Node 20 without it. */

Promise.withResolvers ??= () => {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};
