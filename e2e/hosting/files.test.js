/** The systemd unit and the compose file, checked by the programs that read them. */
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { findProgram } from '../../scripts/support/programs.js';
import { ROOT } from '../../scripts/support/project.js';

const run = (program, args, env) =>
  spawnSync(program, args, { cwd: ROOT, encoding: 'utf8', env: { ...process.env, ...env } });

const noSystemd = !findProgram('systemd-analyze') && 'systemd is not installed';

test('systemd finds no fault in the unit', { skip: noSystemd }, () => {
  const { status, stderr } = run('systemd-analyze', ['verify', 'hosting/couple-wallet.service']);
  assert.doesNotMatch(stderr, /couple-wallet/);
  assert.equal(status, 0);
});

const isCompose2 = !/^1\./.test(run('docker-compose', ['version', '--short']).stdout ?? '1.');
const noCompose = !isCompose2 && 'Compose 2 or later is not installed';

test(
  'Compose accepts the example settings, which leave sign-up closed',
  { skip: noCompose },
  () => {
    const args = ['--env-file', '.env.example', 'config', '--format', 'json'];
    assert.match(run('docker-compose', args).stderr, /Set (DOMAIN|POSTGRES_PASSWORD) in \.env/);
    const settings = { DOMAIN: 'wallet.example.com', POSTGRES_PASSWORD: 'secret' };
    const { services } = JSON.parse(run('docker-compose', args, settings).stdout);
    assert.equal(services.wallet.environment.SIGN_UP, '');
    assert.equal(services.https.environment.DOMAIN, settings.DOMAIN);
  },
);
