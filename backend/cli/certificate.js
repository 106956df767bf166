/** The HTTPS certificate, which is read again whenever it is renewed. */
import { readFileSync, watchFile } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { badSetting } from './settings.js';

/** `{cert, key}`, checked to be a pair. */
export function readCertificate({ certFile, keyFile }) {
  try {
    const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    const reason = `must name a certificate and its key, as PEM files (${error.message})`;
    throw badSetting('TLS_CERT and TLS_KEY', reason);
  }
}

/** Gives the app's new connections the new certificate when its files change. */
export function followRenewals(app, tls) {
  function renew() {
    try {
      app.server.setSecureContext(readCertificate(tls));
    } catch (error) {
      app.log.warn(`The earlier certificate stays in use: ${error.message}`);
    }
  }
  // Polled, because renewal tools replace a link, which a watcher would not follow.
  for (const file of Object.values(tls))
    watchFile(file, { persistent: false, interval: 1000 }, renew);
}
