/** Tells the polls held in this process that something changed for their user. */

export class Wakeups {
  #listeners = new Map();

  /** Rises with every wake-up, so that a reader can tell whether it may have missed one. */
  count = 0;

  /** Calls `listener` whenever the user is woken. Returns a function that stops this. */
  listen(userId, listener) {
    const listeners = this.#listeners.get(userId) ?? new Set();
    this.#listeners.set(userId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.#listeners.delete(userId);
    };
  }

  wakeAll() {
    this.wake([...this.#listeners.keys()]);
  }

  wake(userIds) {
    this.count += 1;
    for (const userId of userIds) this.#listeners.get(userId)?.forEach((listener) => listener());
  }
}
