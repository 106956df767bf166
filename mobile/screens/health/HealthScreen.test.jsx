/** The Health tab, its sheets and its Home card under the phone presets. */
import { cyclesOf, logOn, readingsFrom } from '@couple-wallet/core/cycle/testing/logs';
import { predictCycle } from '@couple-wallet/core/cycle/prediction';
import { addDays, dateToDay } from '@couple-wallet/core/days';
import { fireEvent, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { readRecords } from '@/hooks/records';
import {
  AKI,
  AS_AKI,
  AS_BEN,
  BEN,
  COUPLE_ID,
  renderScreen,
  renderSheet,
} from '@/testing/renderScreen';
import HealthScreen from './HealthScreen';
import HomeCycle from './HomeCycle';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

const today = dateToDay(new Date());
const hers = (list) => list.map((log) => ({ ...log, userId: AKI.id }));
const holding = (list) => ({ records: { logs: hers(list) }, prediction: predictCycle(list) });
// Three cycles of 28 days, and today is day 26 of the fourth, after a temperature shift.
const logs = [
  ...cyclesOf([28, 28, 28], addDays(today, -109)),
  ...readingsFrom(addDays(today, -18), [36.3, 36.4, 36.3, 36.4, 36.3, 36.4, 36.7, 36.7, 36.7]),
  { day: today, mood: 2, note: 'Early night' },
].map((log) => ({ periodFlag: 'none', ...log, userId: AKI.id }));
const held = { records: { logs }, prediction: predictCycle(logs) };
const withTracking = (tracking) => ({
  ...held,
  records: { logs, tracking: [{ id: AKI.id, userId: AKI.id, ...tracking }] },
});
const EDIT_CONTROLS = /Log today|Edit|Period started|Mark a past|Pause|Import/;
const FROM_TEMPERATURE = /^From temperature/;

test('the tracker sees her status, both estimates with their label, and the chart', async () => {
  await renderScreen(<HealthScreen />, held);
  expect(screen.getByText('Cycle day 26 · Luteal phase')).toBeTruthy();
  expect(screen.getByText(FROM_TEMPERATURE)).toBeTruthy();
  expect(screen.getByText('Estimate only – not for contraception or diagnosis.')).toBeTruthy();
  expect(screen.getAllByText(EDIT_CONTROLS)).toHaveLength(5);
  await fireEvent(screen.getByTestId('temperature-frame'), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });
  expect(
    await screen.findByLabelText(/^Temperature chart with 9 readings/, {}, { timeout: 20_000 }),
  ).toBeTruthy();
});

test('the partner reads the logs and what is drawn from them, with no edit control', async () => {
  await renderScreen(<HealthScreen />, { ...held, me: AS_BEN });
  expect(screen.getByText('Period expected in about 3 days')).toBeTruthy();
  expect(screen.getByText('Early night')).toBeTruthy();
  expect(screen.getByText(FROM_TEMPERATURE)).toBeTruthy();
  expect(screen.getByText('Cycle history')).toBeTruthy();
  expect(screen.queryByText(EDIT_CONTROLS)).toBeNull();
});

test('with a start behind the estimate hidden, the partner sees nothing drawn from the rest', async () => {
  await renderScreen(<HealthScreen />, { ...held, records: { logs: logs.slice(1) }, me: AS_BEN });
  expect(screen.getByText('Period expected in about 3 days')).toBeTruthy();
  expect(screen.queryByText(/^From temperature|Cycle history|Cover line/)).toBeNull();
});

test('a past fertile window leaves the card, and the method gives it with its year', async () => {
  const old = holding(cyclesOf([], '2022-03-01'));
  await renderScreen(<HealthScreen />, old);
  expect(screen.getByText('Mar 29, 2022')).toBeTruthy();
  expect(screen.queryByText(/Mar 10–16/)).toBeNull();
  await screen.unmount();
  await renderSheet('cycleMethod', {}, old);
  expect(screen.getByText(/Mar 10–16, 2022/)).toBeTruthy();
});

test('a positive test gives the one sharper estimate, ahead of the temperature', async () => {
  const positive = logOn(addDays(today, -20), { ovulationTest: 'positive' });
  await renderScreen(<HealthScreen />, holding([...logs, positive]));
  expect(screen.getByText(/^From the ovulation test/)).toBeTruthy();
  expect(screen.queryByText(FROM_TEMPERATURE)).toBeNull();
});

describe.each([
  ['Home', HomeCycle],
  ['Health', HealthScreen],
])('%s', (name, View) => {
  const started = holding(cyclesOf([], addDays(today, -1)));

  test.each([AS_AKI, AS_BEN])('leads with the period for $user.displayName', async (me) => {
    await renderScreen(<View />, { ...started, me });
    expect(screen.getByText('Period, day 2')).toBeTruthy();
  });

  test('gives the partner the estimate alone when the start is hidden', async () => {
    await renderScreen(<View />, { ...started, records: { logs: [] }, me: AS_BEN });
    expect(screen.getByText(/in about 27 days/i)).toBeTruthy();
    expect(screen.queryByText(/day 2|cycle day/i, { includeHiddenElements: true })).toBeNull();
  });

  test('leads with cycles that the rule cannot fit', async () => {
    await renderScreen(<View />, holding(cyclesOf([70, 75], addDays(today, -213))));
    expect(screen.getByText('Recent cycles are over 60 days')).toBeTruthy();
    expect(screen.queryByText(/days ago|Did you forget/)).toBeNull();
  });

  test('does not alarm a partner from whom those cycles are hidden', async () => {
    const { prediction } = holding(cyclesOf([70, 75], addDays(today, -213)));
    await renderScreen(<View />, { prediction, me: AS_BEN });
    expect(screen.getByText('No reliable estimate yet')).toBeTruthy();
  });

  test('shows the partner what helps from three days ahead, and not before', async () => {
    const { records } = withTracking({ whatHelps: 'Tea', whatHelpsFor: COUPLE_ID });
    await renderScreen(<View />, { ...held, records, me: AS_BEN });
    expect(screen.getByText('Tea')).toBeTruthy();
    const prediction = predictCycle(cyclesOf([], addDays(today, -24)));
    await screen.unmount();
    await renderScreen(<View />, { prediction, records, me: AS_BEN });
    expect(screen.queryByText('Tea')).toBeNull();
  });
});

test('the partner sees the signs that are usual in the coming days', async () => {
  const cramps = cyclesOf([28, 28, 28], addDays(today, -109)).map((log) => ({
    ...log,
    symptoms: ['cramps'],
  }));
  await renderScreen(<HealthScreen />, { ...holding(cramps), me: AS_BEN });
  expect(screen.getByText('Usual for Aki in the next few days')).toBeTruthy();
});

test('with the cycle hidden on Home, Home says nothing of it', async () => {
  const preferences = [{ id: AKI.id, userId: AKI.id, hideCycleOnHome: true }];
  await renderScreen(<HomeCycle />, {
    ...held,
    records: { ...withTracking({}).records, preferences },
  });
  expect(screen.queryByText(/period|share/i)).toBeNull();
});

test('the form names the hidden values of a day, and can share them', async () => {
  const noteAudience = { coupleId: null };
  const log = logOn(today, { mood: 3, note: 'Imported', noteAudience, coupleId: COUPLE_ID });
  await renderSheet('log', { day: today }, holding([log]));
  expect(screen.getByText('Ben can see this log, but not your note.')).toBeTruthy();
  await fireEvent.press(screen.getByRole('switch', { name: 'Share this day with Ben' }));
  expect(screen.getByText('Ben can see this log.')).toBeTruthy();
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Saved');
  expect(readRecords('logs')[0].noteAudience).toEqual({ coupleId: COUPLE_ID });
});

test('a note that comes back from "Needs a look" starts out private', async () => {
  await renderSheet('log', { day: today, draft: { note: 'Lost' } });
  expect(screen.getByText('Ben can see this log, but not your note.')).toBeTruthy();
});

test('a couple with no tracker is offered the role', async () => {
  await renderScreen(<HealthScreen />, {
    me: { ...AS_BEN, partner: { ...AKI, isTracker: false } },
  });
  expect(screen.getByRole('button', { name: 'Track my cycle' })).toBeTruthy();
});

test('a former tracker still reaches her own logs', async () => {
  const me = {
    ...AS_AKI,
    user: { ...AKI, isTracker: false },
    partner: { ...BEN, isTracker: true },
  };
  await renderScreen(<HealthScreen />, { records: { logs }, me });
  expect(screen.queryByText('Early night')).toBeNull();
  await fireEvent.press(screen.getByRole('radio', { name: 'My own logs' }));
  expect(screen.getByText('Early night')).toBeTruthy();
});

test('Home names the tracker to the partner, and gives him no button', async () => {
  await renderScreen(<HomeCycle />, { ...held, me: AS_BEN });
  expect(screen.getByText('Aki’s next period')).toBeTruthy();
  expect(screen.queryByText('Period started')).toBeNull();
});

test('in the log, a flow suggests a start, and saving keeps what the day held', async () => {
  await renderSheet('log', { day: today }, held);
  await fireEvent.press(screen.getByRole('radio', { name: 'Heavy' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Saved');
  expect(readRecords('logs').find((log) => log.day === today)).toMatchObject({
    periodFlag: 'start',
    flow: 'heavy',
    note: 'Early night',
  });
});

test('the summary goes to the print dialog as HTML, without her notes', async () => {
  await renderSheet(
    'doctorSummary',
    {},
    withTracking({ pauses: [{ from: '2020-01-01', to: '2020-02-01', reason: '<b>' }] }),
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Print or save as PDF' }));
  const [[{ html }]] = printAsync.mock.calls;
  expect(html).toContain('Average cycle: 28 days');
  expect(html).toContain('&lt;b&gt;');
  expect(html).not.toContain('Early night');
});

test.each([
  ['period', '過去の生理を記録'],
  ['pastStarts', '前回の開始日'],
  ['cycleHistory', '平均周期'],
  ['cycleMethod', '計算に使った周期'],
  ['cyclePause', 'お休みを始める日'],
  ['whatHelps', '温かい飲み物'],
  ['ownSigns', '自分の項目はまだありません'],
  ['ownSign', 'おりもの'],
  ['doctorSummary', '月経周期のまとめ'],
  ['healthSharing', 'Benさんの見え方を確認'],
])('the %s sheet renders in Japanese', async (name, text) => {
  await renderSheet(name, {}, { ...held, language: 'ja' });
  expect(screen.getByText(text)).toBeTruthy();
});
