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
    fertile: '排卵日は次の生理の14日前、妊娠しやすい時期はその5日前から翌日までとしています。',
    noShift:
      '直前6回より高い体温が3〜4回続くと、体温からの予測も表示されます。今回の周期では、まだ上昇は見られません。',
    shiftOwn:
      '{{rise}}に体温が{{line}}を上回りました。これまでは上昇前日の{{days}}日後に生理が始まっているため、{{next}}と予測しています。',
    shiftUsual:
      '{{rise}}に体温が{{line}}を上回りました。1周期分の体温がそろうまでは上昇前日の{{days}}日後と仮定し、{{next}}と予測しています。',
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
    onePage: '1枚にまとめて持っていけます',
    text: '直近{{cycles}}周期、平均、体温の上昇、症状の傾向、最近のお休み期間とその理由を載せます。メモは含みません。',
    print: '印刷・PDFで保存',
    failed: '印刷画面を開けませんでした。もう一度お試しください。',
    heading: '月経周期のまとめ',
    averages: '平均',
    estimate: '次回の月経（予測）',
    pauses: 'お休み期間',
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
