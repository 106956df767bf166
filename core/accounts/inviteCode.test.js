/** Reading invites from links, messages and typing. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appInviteLink, findInviteLink, readInvite, webInviteLink } from './inviteCode.js';

const code = 'AB2XYZ';

test('both links carry the server and the code', () => {
  for (const server of [
    'https://wallet.example.com',
    'http://[::1]:4300',
    'https://a.example/us',
  ]) {
    for (const linkTo of [webInviteLink, appInviteLink]) {
      assert.deepEqual(findInviteLink(linkTo({ server, code })), { server, code });
    }
  }
});

test('a link is found in a message, also after a chat app has added to it', () => {
  const server = 'https://wallet.example.com';
  for (const message of [
    `My invite code, good for 24 hours: ${code}\n${server}/#invite=${code}`,
    `招待コード（24時間有効）：${code}${server}/#invite=${code}だよ`,
    `"${server}/?from=chat#invite=${code.toLowerCase()}".`,
  ]) {
    assert.deepEqual(readInvite(message), { server, code });
  }
});

test('a code is read as it was typed, or from a message without a link', () => {
  for (const entered of [
    ' ab2 xyz ',
    'ＡＢ２ＸＹＺ',
    `Link with me in Couple Shared Wallet. My invite code, good for 24 hours: ${code}`,
    `「ふたりの共有財布」で連携しよう。招待コード（24時間有効）：${code}`,
  ]) {
    assert.deepEqual(readInvite(entered), { code });
  }
});

test('other text holds no invite', () => {
  for (const entered of [
    '',
    'ABC',
    'ABCDEFG',
    'See: https://example.com/#top',
    'couplewallet://',
  ]) {
    assert.equal(readInvite(entered), null);
  }
});
