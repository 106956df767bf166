/** Looking back over cycles: the history, the patterns, the method and the printed summary. */
export default {
  ignored: {
    current: '進行中',
    paused: 'お休み期間',
    excluded: '平均から除外',
    short: '15日未満',
    long: '60日超',
  },
  history: {
    title: '周期の履歴',
    about: '日数・平均・傾向',
    average: { cycle: '平均周期', period: '平均生理日数' },
    spread: '{{shortest}}〜{{longest}}日',
    over_one: '対象となる直近{{count}}周期から計算しています。',
    over_other: '対象となる直近{{count}}周期から計算しています。',
    noAverage: '1周期分の記録がそろうと、平均が表示されます。',
    cycles: '周期',
    counted: '平均に含める',
    since: '{{day}}から',
    inYear: '{{year}}年{{range}}',
    soFar_one: '現在{{count}}日目',
    soFar_other: '現在{{count}}日目',
    periodDays: '生理{{count}}日間',
    count: '{{name}}を平均に含める',
    edit: '{{name}}の生理期間を変更',
    more: 'さらに前の周期を表示',
  },
  patterns: {
    title: '傾向',
    about: '直近{{cycles}}周期で記録された日です。色がはっきりしているほど回数が多い日です。',
    none: '症状や気分を記録すると、周期の何日目に出やすいかがわかります。',
    tooEarly: '3周期分の記録がそろうと、症状や気分の落ち込みが何日目に出やすいかがわかります。',
    usual_one: '{{days}}日目に多い',
    usual_other: '{{days}}日目に多い',
    irregular: '決まった日はなし',
  },
  method: {
    title: '予測のしくみ',
    caution: '周期にはばらつきがあり、妊娠しやすい時期以外でも妊娠する可能性があります。',
    average_one:
      '前回の開始日（{{start}}）に直近{{count}}周期の平均{{average}}日を足して、{{next}}としています。',
    average_other:
      '前回の開始日（{{start}}）に直近{{count}}周期の平均{{average}}日を足して、{{next}}としています。',
    assumed:
      '計算に使える周期がまだないため、{{average}}日周期と仮定しています。{{start}}から数えると{{next}}です。',
    likely:
      '{{range}}に始まり、約{{days}}日続く見込みです。安定した周期の記録が増えるほど、幅は狭くなります。',
    unshared:
      '前回の開始日に最近の周期の平均を足して、{{next}}としています。もとになる記録は共有されていません。',
    fertile:
      '排卵日は次の生理の14日前（{{day}}）、妊娠しやすい時期はその5日前から翌日まで（{{range}}）としています。',
    refined: 'より細かい予測',
    notRefined:
      '排卵検査が陽性になるか、直前6回より高い体温が3〜4回続くと、もうひとつの予測も表示されます。今回の周期では、どちらもまだありません。',
    test: {
      usual:
        '最初の陽性は{{day}}でした。一般にその{{days}}日後に生理が始まるため、{{next}}と予測しています。',
      own: '最初の陽性は{{day}}でした。一般的な日数と過去{{cycles}}周期の記録から、その{{days}}日後の{{next}}と予測しています。',
      caution: 'カレンダーと通知は、最初の予測のままです。',
    },
    temperature: {
      usual:
        '{{day}}に体温が{{line}}を上回りました。一般に上昇前日の{{days}}日後に生理が始まるため、{{next}}と予測しています。',
      own: '{{day}}に体温が{{line}}を上回りました。一般的な日数と過去{{cycles}}周期の記録から、上昇前日の{{days}}日後の{{next}}と予測しています。',
      caution: 'この予測の精度は未検証です。カレンダーと通知は、最初の予測のままです。',
    },
    used: '計算に使った周期',
    ignored: '計算に使っていない周期',
    review: '予測とのずれは平均{{error}}日で、{{total}}回中{{inRange}}回は目安の範囲内でした。',
    onTime: '予測は{{day}}、予測どおり',
    early_one: '予測は{{day}}、実際は{{count}}日早め',
    early_other: '予測は{{day}}、実際は{{count}}日早め',
    late_one: '予測は{{day}}、実際は{{count}}日遅め',
    late_other: '予測は{{day}}、実際は{{count}}日遅め',
  },
  summary: {
    open: '受診用のまとめ',
    text: '印刷される内容です。直近{{cycles}}周期のまとめと、直近3周期の基礎体温表を別ページに載せます。メモは含みません。',
    print: '印刷・PDFで保存',
    failed: '印刷画面を開けませんでした。もう一度お試しください。',
    heading: '月経周期のまとめ',
    averages: '平均',
    estimate: '次回の月経（予測）',
    ownSigns: 'そのほかの記録（上の周期内）',
    pauses: 'お休み期間',
    cycleFrom: '{{day}}からの周期',
    key: '● 体温　○ 参考値　■ 月経　＋ 排卵検査陽性　− 陰性　- - - 基準線',
    lines: { cycleDay: '周期', date: '日付', period: '月経', test: '排卵検査' },
    pair: '{{name}}：{{value}}',
    detail: '{{value}}（{{detail}}）',
    columns: {
      start: '開始日',
      length: '周期',
      period: '月経',
      heavy: '量が多い日',
      rise: '体温上昇',
      test: '検査陽性',
      remark: '平均の対象外',
    },
    footer:
      '本人による記録です。月経初日を1日目とします。検査は市販の排卵検査薬です。「–」は該当なし、または記録なしを表します。',
  },
};
