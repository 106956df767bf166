/** The sheet reader against damaged files and arbitrary choices: a result or a reason, never a fault. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Problem } from '@couple-wallet/core/problem';
import { DAY_ORDERS, ENCODINGS, SHEET_ROLES } from '@couple-wallet/core/transfer/sheetRoles';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { startServer } from '../../../testing/startServer.js';
import { damaged } from '../testing/damage.js';
import { inShiftJis, lines, logsIn, problemsIn, walletIn } from '../testing/files.js';
import { moneyForward, payPay, zaim } from '../testing/walletFiles.js';
import { workbook } from '../testing/workbook.js';

const SEED = 20270106;
const ID = '0b8f1c2a-5d43-4b7a-9c58-3e7d0b9a41f2';
const WORKBOOK = workbook({
  One: [
    ['Date', 'Flow', 'Amount'],
    [new Date('2027-01-13'), 'heavy', 1280],
  ],
});
const SHEETS = [
  lines('年,月,日,体温,月経,症状', '2026,12,31,36度30分,×,腹痛・眠気', ',1,2,36.5,○,'),
  lines('Start;End;Period length;Mood', '10月3日;10/6;;3', '13/1/2027;;5;good'),
  inShiftJis(
    moneyForward(['2027-01-05', 'スーパー', -1280, '食費'], ['2027-01-06', '返品', 5, '食費']),
  ),
  zaim(['2027-01-02', 'カフェ', 480, '食費'], ['2027-01-03', '-', 9, '-', { way: 'income' }]),
  payPay('en', ['2027/01/06 23:32:13', 'Payment', 'Mart', '1,200']),
  lines(
    'day,kind,purpose,amount,category,note,payer,ownPocket,id,payerId,relatedId',
    `2027-01-05,deposit,refund,500,Food,'=1_x001B_,Aoi,true,${ID},${ID},${ID}`,
  ),
  WORKBOOK,
];

const TAB = 'xl/worksheets/1.xml';
const TAB_XML = strFromU8(unzipSync(WORKBOOK)[TAB]);
const withTab = (xml) => zipSync({ ...unzipSync(WORKBOOK), [TAB]: xml }, { mtime: '2027-01-01' });

/**
 * A sound zip around a damaged tab, which the zip's own checks would not let through. A huge cell address
 * exhausts the library's memory, which only the server's child process survives.
 */
const damagedInside = damaged([TAB_XML])
  .filter((xml) => !/ r="[^"]{5}/.test(xml))
  .map(withTab);

const choicesFor = ({ offered, special }) =>
  fc.record(
    {
      columns: fc.array(fc.constantFrom(null, 'date', ...offered, ...special), { maxLength: 8 }),
      encoding: fc.constantFrom(...ENCODINGS),
      order: fc.constantFrom(...DAY_ORDERS),
      year: fc.constantFrom(1900, 2026, 2999),
      header: fc.nat(3),
      tab: fc.nat(2),
      thousands: fc.boolean(),
    },
    { requiredKeys: [] },
  );

const PROBLEMS_BY_SORT = {
  logs: async (...read) => (await logsIn(...read)).logs.flatMap((log) => problemsIn('logs', log)),
  wallet: async (...read) =>
    (await walletIn(...read)).entries.flatMap(({ kind, fields }) =>
      problemsIn(kind, { ...fields, payeeId: ID, categoryId: ID }),
    ),
};

for (const [sort, problemsOf] of Object.entries(PROBLEMS_BY_SORT)) {
  test(`a damaged sheet of ${sort} is refused with a reason, or gives only what can be stored`, async () => {
    const files = fc.oneof({ arbitrary: damaged(SHEETS), weight: 6 }, damagedInside);
    const choices = fc.oneof(fc.constant({ year: 2026 }), choicesFor(SHEET_ROLES[sort]));
    const holds = fc.asyncProperty(files, choices, async (bytes, chosen) => {
      const problems = await problemsOf(bytes, { ...chosen, preview: true }).catch((error) =>
        error instanceof Problem ? [] : Promise.reject(error),
      );
      assert.deepEqual(problems, []);
    });
    await fc.assert(holds, {
      seed: SEED,
      numRuns: 400,
      timeout: 20_000,
    });
  });
}

test('a workbook that unpacks past the limit is refused unopened', async () => {
  const parts = { ...unzipSync(WORKBOOK), 'xl/huge.xml': strToU8(' '.repeat(33 * 1024 * 1024)) };
  await assert.rejects(walletIn(zipSync(parts, { level: 1 })), { code: 'file_too_complex' });
});

test('over HTTP, a damaged sheet gives no 500 and no partial write', async (t) => {
  const server = await startServer({ settings: { rateLimit: false } });
  t.after(() => server.close());
  const { a } = await server.linkCouple();
  const send = (bytes) => a.call('POST', '/wallet/import', Buffer.from(bytes));
  const countStored = async () => (await a.get('/expenses')).items.length;
  const endlessRows = withTab(strToU8(TAB_XML.replace('r="2"', 'r="9999999999"')));
  assert.equal((await send(endlessRows)).body.error.code, 'file_too_complex');
  for (const bytes of fc.sample(damaged(SHEETS.slice(2)), { seed: SEED, numRuns: 5 })) {
    const before = await countStored();
    const { status, body } = await send(bytes);
    assert.ok(status < 500, JSON.stringify(body));
    if (status >= 400) assert.equal(await countStored(), before);
  }
});
