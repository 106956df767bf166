/** A phone's cache and queue of every released format must open whole, and reach the server. */
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { databaseFile } from '../../backend/backups/dataFolder.js';
import { temporaryFolder } from '../../backend/backups/testing/folders.js';
import { startInstallation } from '../../backend/backups/testing/installation.js';
import { STORED_FORMATS, within } from '../../backend/backups/testing/storedFormats.js';
import { assertMatchesServer, syncPhones } from '../sync/testing/twoPhones.js';
import { VirtualPhone } from '../sync/testing/virtualPhone.js';

for (const { format, stored } of STORED_FORMATS) {
  test(`a phone of ${format} shows all that it held, and sends its queue`, async (t) => {
    const { texts, shown, balance, unsent } = JSON.parse(stored('phone.json'));
    const { storedAt } = JSON.parse(stored('expected.json'));
    const dataDir = temporaryFolder();
    writeFileSync(databaseFile(dataDir), stored('wallet.db'));
    const { server } = await startInstallation(t, 'sqlite', dataDir, storedAt);
    const phone = new VirtualPhone({ now: server.clock.now });
    Object.assign(phone, { reroute: server.url, network: 'offline' });
    phone.disk.texts = new Map(texts);
    t.after(() => phone.kill());

    function assertShowsAll() {
      assert.equal(phone.state.balance, balance);
      for (const { kind, id, content } of shown) {
        assert.deepEqual(within(phone.get(kind, id), content), content);
      }
    }

    await phone.start();
    assert.equal(phone.state.unsent, unsent);
    assertShowsAll();
    await syncPhones(phone);
    assertShowsAll();
    await assertMatchesServer(phone, server.client(phone.store.connection().token));
  });
}
