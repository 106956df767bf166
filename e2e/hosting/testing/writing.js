/** Streams of deposits whose fate can be checked afterwards. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { sumYen } from '@couple-wallet/core/money';

export const DAY = '2026-03-10';

/** Waits until `check` gives something truthy, for 20 seconds at most. */
export async function until(check) {
  for (let tries = 0; tries < 800; tries++) {
    const result = await check();
    if (result) return result;
    await pause(25);
  }
  throw new Error(`This never came true: ${check}`);
}

/** Every deposit that a user can read. */
export async function allDeposits(user) {
  const deposits = [];
  for (let after = ''; after !== null;) {
    const { items, next } = await user.get(`/deposits?limit=1000${after && `&after=${after}`}`);
    deposits.push(...items);
    after = next ? encodeURIComponent(next) : null;
  }
  return deposits;
}

/** Deposits with no id of their own, so that only the idempotency key stops a retry doubling one. */
export class DepositStream {
  acknowledged = new Set();
  #inDoubt = new Map();

  async #send(user, key) {
    this.#inDoubt.set(key, user);
    await user.post('/deposits', { amount: 100, on: DAY, note: key }, { 'Idempotency-Key': key });
    this.#inDoubt.delete(key);
    this.acknowledged.add(key);
  }

  /** Writes on several connections at once, and does `disaster` after `count` more are accepted. */
  async interrupt(users, count, disaster) {
    const goal = this.acknowledged.size + count;
    let struck;
    const write = async (user) => {
      while (!struck) {
        await this.#send(user, randomUUID());
        if (this.acknowledged.size >= goal) struck ??= disaster();
      }
    };
    const outcomes = await Promise.allSettled([...users, ...users, ...users, ...users].map(write));
    assert.ok(struck, outcomes[0].reason);
    await struck;
  }

  /** Checks that nothing accepted was lost, retries the rest, and checks that none is doubled. */
  async verify(user) {
    const stored = new Set((await allDeposits(user)).map(({ note }) => note));
    assert.deepEqual(
      [...this.acknowledged].filter((key) => !stored.has(key)),
      [],
    );
    for (const [key, sender] of [...this.#inDoubt]) await this.#send(sender, key);
    const deposits = await allDeposits(user);
    assert.deepEqual(deposits.map(({ note }) => note).sort(), [...this.acknowledged].sort());
    assert.equal((await user.get('/balance')).balance, sumYen(deposits));
  }
}
