/** The caller's own account, devices and preferences, and the couple's settings. */
import { deviceSchema, passwordSchema, profileSchema } from '@couple-wallet/core/accounts/schemas';
import { confirmPassword } from '../auth/writes.js';
import { deleteAccount } from '../couples/leaving.js';
import { meOf } from '../sync/members.js';
import * as replies from '../http/replies.js';
import { callerOf, writeHeaders as headers, writerOf } from '../http/session.js';
import { throttled } from '../http/throttle.js';
import { addRecordRoutes } from '../sync/recordRoutes.js';
import { exportStream, readDevices } from './reads.js';
import { saveDevice, updateProfile } from './writes.js';

export async function settingsRoutes(app, context) {
  for (const kind of ['settings', 'preferences']) addRecordRoutes(app, context, kind);

  const me = { summary: 'The caller, their couple and their partner', returns: replies.me };
  app.get('/me', { schema: me }, async ({ member }) => meOf(member));

  const profile = { ...me, summary: 'Change the profile', headers, body: profileSchema };
  app.patch('/me', { schema: profile }, (request) =>
    updateProfile(context, writerOf(request), request.body),
  );

  const leaving = { summary: 'Delete the account', body: passwordSchema };
  app.delete('/me', replies.empty(leaving), async (request, reply) => {
    const { id } = request.member.user;
    await throttled(context, 'password', callerOf(request), () =>
      confirmPassword(context, id, request.body.password),
    );
    await deleteAccount(context, id);
    return reply.code(204).send();
  });

  const exporting = { summary: 'All that the caller may read' };
  app.get('/me/export', { schema: exporting }, async ({ member }, reply) => {
    reply.header('Content-Disposition', 'attachment; filename="couple-wallet.json"');
    return reply.type('application/json; charset=utf-8').send(await exportStream(context, member));
  });

  const devices = { summary: "The caller's signed-in devices" };
  app.get('/me/devices', { schema: devices }, async ({ member }) => ({
    items: await readDevices(context.database.db, member.user.id),
  }));

  const device = { summary: "Record this session's device", body: deviceSchema };
  app.put('/me/device', { schema: device }, async ({ member, sessionHash, body }) => ({
    userId: member.user.id,
    ...(await saveDevice(context, sessionHash, body)),
  }));
}
