/** Looking back over cycles: the history, the patterns, the method and the printed summary. */
export default {
  ignored: {
    current: 'In progress',
    paused: 'During a pause',
    excluded: 'Left out',
    short: 'Shorter than 15 days',
    long: 'Longer than 60 days',
  },
  history: {
    title: 'Cycle history',
    about: 'Averages and patterns',
    average: { cycle: 'Average cycle', period: 'Average period' },
    spread: '{{shortest}} to {{longest}} days',
    over_one: 'From one cycle.',
    over_other: 'From the last {{count}} counted cycles.',
    noAverage: 'Averages appear after the first whole cycle.',
    cycles: 'Cycles',
    counted: 'Counted',
    since: 'Since {{day}}',
    inYear: '{{range}}, {{year}}',
    soFar_one: '{{count}} day so far',
    soFar_other: '{{count}} days so far',
    periodDays: '{{count}}-day period',
    count: 'Count {{name}} in the average',
    edit: 'Change the period of {{name}}',
    more: 'Show earlier cycles',
  },
  patterns: {
    title: 'Patterns',
    about: 'Where each fell in the last {{cycles}} cycles. A stronger colour means more often.',
    none: 'Log symptoms and moods to see on which cycle days they tend to fall.',
    tooEarly: 'After three cycles, you will see on which days symptoms and low moods tend to fall.',
    usual_one: 'Usually day {{days}}',
    usual_other: 'Usually days {{days}}',
    irregular: 'No regular days',
  },
  method: {
    title: 'How this is estimated',
    caution: 'Cycles vary, and pregnancy is possible on days outside the fertile window too.',
    average_one:
      'The last start, {{start}}, plus the {{average}} days of the one cycle so far gives {{next}}.',
    average_other:
      'The last start, {{start}}, plus {{average}} days, the average of the last {{count}} cycles, gives {{next}}.',
    assumed:
      'There is no cycle to count yet, so {{average}} days are assumed. From {{start}}, that gives {{next}}.',
    likely:
      'It is likely to begin within {{range}} and last about {{days}} days. The range narrows as steady cycles are logged.',
    unshared:
      'The last start plus the average of recent cycles gives {{next}}. The logs behind it are not shared.',
    fertile:
      'Ovulation is placed 14 days before the next period, on {{day}}. The window runs from five days before it to one day after: {{range}}.',
    refined: 'A sharper estimate',
    notRefined:
      'A second estimate appears after a positive ovulation test, or when three or four temperatures in a row rise above the six before them. This cycle has had neither.',
    test: {
      usual:
        'The first positive test was on {{day}}. A period usually comes {{days}} days after one, which gives {{next}}.',
      own: 'The first positive test was on {{day}}. By the usual time and earlier cycles ({{cycles}} counted), a period comes {{days}} days after one, which gives {{next}}.',
      caution: 'The calendar and reminders keep to the first estimate.',
    },
    temperature: {
      usual:
        'Readings rose above {{line}} on {{day}}. A period usually comes {{days}} days after the day before the rise, which gives {{next}}.',
      own: 'Readings rose above {{line}} on {{day}}. By the usual time and earlier cycles ({{cycles}} counted), a period comes {{days}} days after the day before the rise, which gives {{next}}.',
      caution:
        'How accurate this is has not been measured. The calendar and reminders keep to the first estimate.',
    },
    used: 'Cycles used',
    ignored: 'Cycles ignored',
    review:
      'Their estimates were off by {{error}} days on average, and {{inRange}} of {{total}} starts fell in the likely range.',
    onTime: 'Estimated {{day}}; came that day',
    early_one: 'Estimated {{day}}; came {{count}} day earlier',
    early_other: 'Estimated {{day}}; came {{count}} days earlier',
    late_one: 'Estimated {{day}}; came {{count}} day later',
    late_other: 'Estimated {{day}}; came {{count}} days later',
  },
  summary: {
    open: 'Summary for a doctor',
    text: 'This is what will be printed: your last {{cycles}} cycles, and the temperatures of the last three on a page of their own. Your notes are left out.',
    print: 'Print or save as PDF',
    failed: 'The print dialog could not be opened. Please try again.',
    heading: 'Menstrual cycle summary',
    averages: 'Averages',
    estimate: 'Estimated next period',
    ownSigns: 'Own signs in these cycles',
    pauses: 'Pauses',
    cycleFrom: 'Cycle from {{day}}',
    key: '● reading · ○ disturbed reading · ■ period · + positive ovulation test · − negative · - - - cover line',
    lines: { cycleDay: 'Cycle day', date: 'Date', period: 'Period', test: 'Test' },
    pair: '{{name}}: {{value}}',
    detail: '{{value}} ({{detail}})',
    columns: {
      start: 'Start',
      length: 'Cycle',
      period: 'Period',
      heavy: 'Heavy flow',
      rise: 'Temp. rise',
      test: 'Positive test',
      remark: 'Not averaged',
    },
    footer:
      'Self-recorded. Day 1 is the first day of a period. The test is a home ovulation test. A dash means none, or not recorded.',
  },
};
