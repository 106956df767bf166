/** Guesses what a health sheet's columns mean, from their names and then from what they hold. */
import { SHORTEST_CYCLE } from '@couple-wallet/core/cycle/cycles';
import { daysBetween } from '@couple-wallet/core/days';
import { DAY_ORDERS } from '@couple-wallet/core/transfer/sheetRoles';
import { DATE_NAMES, holdsMostly, sampleOf, withDateColumns } from '../sheets/dateColumns.js';
import { looksLikeDay, readingsOf } from '../sheets/days.js';
import { vocabulary, withoutUnit } from '../sheets/words.js';
import { nameOfCode, readSymptom } from './values.js';

const roleOfWord = vocabulary([
  ...DATE_NAMES,
  ['date', 'logdate entrydate 記録日 測定日'],
  [
    'start',
    'start startdate started periodstart periodstartdate periodstarted cyclestart cyclestartdate ' +
      'firstday firstdayofperiod from startofperiod 生理開始日 生理開始 開始日 開始 月経開始日 生理初日',
  ],
  [
    'end',
    'end enddate ended periodend periodenddate periodended lastday to endofperiod ' +
      '生理終了日 生理終了 終了日 終了 月経終了日',
  ],
  ['length', 'periodlength perioddays periodduration lengthofperiod 生理日数 生理期間 月経日数'],
  ['periodFlag', 'periodflag'],
  ['period', 'period menstruation menses onperiod 生理 月経 生理日'],
  ['flow', 'flow bleeding flowamount flowlevel menstrualflow 経血量 出血量 出血 量 生理の量'],
  ['dripFlow', 'bleedingvalue'],
  ['flowExcluded', 'bleedingexclude'],
  [
    'temperature',
    'temperature temp bbt basaltemp basaltemperature basalbodytemperature bodytemperature ' +
      'temperaturevalue 基礎体温 体温',
  ],
  ['disturbed', 'disturbed tempdisturbed temperatureexclude'],
  ['mood', 'mood 気分'],
  ['symptoms', 'symptoms symptom 症状 体調'],
  ['signs', 'signs'],
  ['ovulationTest', 'ovulationtest lhtest opk 排卵検査 排卵検査薬'],
  ['note', 'note notes memo comment comments remarks notevalue メモ 備考 ノート コメント'],
  ['note', 'temperaturenote painnote moodnote'],
  ['notePrivate', 'noteprivate'],
  ['excludeCycle', 'excludecycle'],
  ['longCycleKept', 'longcyclekept'],
]);

const DRIP_GROUP = /^(pain|mood)\./i;
const DAILY_ROLES = ['period', 'flow', 'temperature', 'mood', 'symptoms', 'sign', 'note'];

/** What a tick in a column of this name stands for. */
export function signOfName(name) {
  const bare = withoutUnit(name);
  return DRIP_GROUP.test(bare) ? nameOfCode(bare.replace(DRIP_GROUP, '')) : bare;
}

/** The role of a column with this name, or undefined. */
export function roleOfName(name) {
  const bare = withoutUnit(name);
  const isSign = DRIP_GROUP.test(bare) ? !/\.other$/i.test(bare) : readSymptom(bare);
  return roleOfWord(bare) ?? (isSign ? 'sign' : undefined);
}

const isTemperature = (text) => /^3[5-8][.,]\d/.test(text);

/** Whether a column's dates mostly lie closer together than periods can, in some order of reading. */
function holdsCloseDays(table, index) {
  const readings = sampleOf(table, index).map(readingsOf);
  return DAY_ORDERS.some((order) => {
    const days = [...new Set(readings.map((read) => read[order]).filter(Boolean))].sort();
    const close = days.slice(1).filter((day, at) => daysBetween(days[at], day) < SHORTEST_CYCLE);
    return days.length * 2 > readings.length && close.length * 2 > days.length - 1;
  });
}

/** "Start date" over a row for each day is that row's day, and "End date" beside it says nothing. */
function withStartAsDay(roles, table) {
  const start = roles.indexOf('start');
  const isDaily =
    start >= 0 &&
    !roles.some((role) => ['date', 'dayOfMonth', 'length'].includes(role)) &&
    roles.some((role) => DAILY_ROLES.includes(role)) &&
    (roles.includes('temperature') || holdsCloseDays(table, start));
  return isDaily ? roles.with(start, 'date').map((role) => (role === 'end' ? null : role)) : roles;
}

/** A role, or null, for each column. */
export function guessRoles(table) {
  const isOwnExport = table.names.some((name) => roleOfName(name) === 'periodFlag');
  let roles = table.names.map((name, at) => {
    const role = roleOfName(name) ?? null;
    if (role === 'signs' && !isOwnExport) return 'symptoms';
    // "Period" may head the days of her periods.
    return role === 'period' && holdsMostly(table, at, looksLikeDay) ? null : role;
  });
  const startsAreDays = holdsMostly(table, roles.indexOf('start'), looksLikeDay);
  roles = withDateColumns(roles, table, startsAreDays ? ['start'] : []);
  const temperature = roles.findIndex((role, at) => !role && holdsMostly(table, at, isTemperature));
  if (temperature >= 0 && !roles.includes('temperature')) roles[temperature] = 'temperature';
  // A list of dates and nothing else can only be the days on which she bled.
  const date = roles.indexOf('date');
  const isEmpty = (name, at) => at === date || (name === '' && sampleOf(table, at).length === 0);
  return date >= 0 && table.names.every(isEmpty)
    ? roles.with(date, 'bleedingDay')
    : withStartAsDay(roles, table);
}
