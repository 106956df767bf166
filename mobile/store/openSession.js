/** One signed-in user: their workspace, its sync, their writes and their lost copies. */
import { Problem } from '@couple-wallet/core/problem';
import { openLostCopies } from './lostCopies.js';
import { createSync } from './sync.js';
import { Workspace } from './workspace.js';
import { createWrites } from './writes.js';

const DEVICE_KEY = 'device';

/** The id by which the server keeps this device's last receipts. A full disk only shortens that. */
async function readDeviceId({ storage, newId }) {
  const stored = await storage.getItem(DEVICE_KEY);
  const id = stored ?? newId();
  if (!stored) await storage.setItem(DEVICE_KEY, id).catch(() => {});
  return id;
}

export class OpenSession {
  /** Both are there once `open` has resolved. */
  sync = null;
  writes = null;
  #app;

  /**
   * @param session `{server, token, me}` and the clock's state, as they are stored
   * @param app `{services, clock, state, show, call, onAccountChange, onRefusal}`
   */
  constructor(session, app) {
    const { services, clock, show } = app;
    this.session = session;
    this.workspace = new Workspace({ session, services, show, now: clock.now });
    this.lostCopies = openLostCopies(services, this.workspace.scope);
    this.#app = app;
  }

  /** Resolves when Home can be shown, unless it was closed meanwhile. */
  async open({ compareAll }) {
    const { workspace } = this;
    const { services, clock, state, show } = this.#app;
    await workspace.open({ compareAll });
    if (workspace.closed) return;
    this.sync = this.#startSync();
    const onQueued = () => {
      show({ changesMade: state.getState().changesMade + 1 });
      this.sync.send();
    };
    this.writes = createWrites({ workspace, newId: services.newId, clock, onQueued });
    show({ status: 'signedIn', scope: workspace.scope });
    workspace.loaded.then(() => this.#showLostCopies());
  }

  /** Resolves once nothing more is being saved. */
  close() {
    const closing = this.workspace.close();
    this.sync?.stop();
    return closing;
  }

  /** Puts what is typed in open forms, each `{kind, recordId, fields}`, in "Needs a look". */
  async keepDrafts(drafts) {
    const at = new Date(this.#app.clock.now()).toISOString();
    const edits = drafts.filter(Boolean).map((draft) => ({
      kind: 'keptChanges',
      values: JSON.parse(JSON.stringify({ ...draft, reason: 'draft', at })),
    }));
    if (edits.length > 0) await this.writes?.save(edits);
  }

  async discardLostCopy(id) {
    await this.lostCopies.discard(id);
    await this.#showLostCopies();
  }

  async #showLostCopies() {
    const { state, show } = this.#app;
    const lostCopies = await this.lostCopies.list().catch(() => []);
    const isNews = lostCopies.length + state.getState().lostCopies.length > 0;
    if (isNews && !this.workspace.closed) show({ lostCopies });
  }

  async #keepIfLost() {
    const { workspace } = this;
    if ((await this.#app.call({ url: `/departures/${workspace.coupleId}` })).departed) return;
    await this.lostCopies.keep(workspace).catch(() => {
      throw new Problem('storage_full', 'This device has no room to keep its copy');
    });
    await this.#showLostCopies();
  }

  #startSync() {
    const { session, workspace } = this;
    const { services, clock, state, show, call, onAccountChange, onRefusal } = this.#app;
    let deviceId;
    return createSync({
      workspace,
      services,
      link: {
        call,
        clock,
        serverFormat: () => state.getState().serverFormat,
        device: async () => (deviceId ??= await readDeviceId(services)),
      },
      onTrouble(trouble) {
        show({ trouble });
        if (workspace.me !== session.me) onAccountChange(workspace.me);
      },
      onRefusal,
      onCoupleLost: () => this.#keepIfLost(),
    });
  }
}
