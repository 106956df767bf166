/** The Dates tab: the month, the agenda, ideas and past dates, and a search across them all. */
import { firstDayOf, monthOf } from '@couple-wallet/core/days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton, IconButton } from '@/components/Button';
import { Loading } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { SPACE } from '@/constants/layout';
import { useToday } from '@/hooks/clock';
import { openSheet } from '@/hooks/sheets';
import { useComplete, usePartial } from '@/hooks/sync';
import { useText } from '@/locales';
import { AgendaView, IdeasView, PastView, SearchView } from './listViews';
import { MonthView } from './MonthView';

const VIEWS = { month: MonthView, agenda: AgendaView, ideas: IdeasView, past: PastView };

/** The chosen day, which follows today until another is chosen, and stays in the month in view. */
function useChosenDay() {
  const today = useToday();
  const [chosen, setChosen] = useState(null);
  const day = chosen ?? today;
  function show({ month, day: wanted = month === monthOf(today) ? today : firstDayOf(month) }) {
    setChosen(wanted === today ? null : wanted);
  }
  return { day, month: monthOf(day), onShow: show };
}

export default function DatesScreen() {
  const { t } = useText();
  const complete = useComplete();
  const isPartial = usePartial();
  const today = useToday();
  const chosen = useChosenDay();
  const [shown, setShown] = useState('month');
  const [query, setQuery] = useState(null);
  const searching = query !== null;
  const addsIdea = shown === 'ideas';

  async function add() {
    const startDay = shown === 'month' ? chosen.day : today;
    const saved = await openSheet('date', { draft: addsIdea ? {} : { startDay } });
    // A repeat that began years ago is not looked for back there.
    const beganEarlier = saved?.day < today && saved.repeat.kind !== 'none';
    if (saved?.day && !beganEarlier) chosen.onShow({ day: saved.day });
    return saved;
  }

  // Straight after launch, older months are still being read from the cache.
  const showsRecentMonth = !searching && shown === 'month' && chosen.month >= monthOf(today);
  const isReady = complete || (showsRecentMonth && !isPartial);
  const Content = searching ? SearchView : VIEWS[shown];
  const actions = (
    <>
      <IconButton
        label={t(searching ? 'dates.closeSearch' : 'dates.search')}
        icon={searching ? 'close' : 'search'}
        onPress={() => setQuery(searching ? null : '')}
      />
      <IconButton
        label={t('dates.options')}
        icon="options-outline"
        onPress={() => openSheet('dateOptions')}
      />
    </>
  );
  const addButton = <AddButton label={t(addsIdea ? 'dates.addIdea' : 'dates.add')} onPress={add} />;

  return (
    <Screen
      title={t('common.tabs.Dates')}
      actions={actions}
      floating={complete && !searching && shown !== 'month' && addButton}
      scroll={false}
    >
      <View style={styles.top}>
        {searching ? (
          <Field
            label={t('dates.searchLabel')}
            hideLabel
            icon="search"
            placeholder={t('dates.searchLabel')}
            inputMode="search"
            autoFocus
            value={query}
            onChange={setQuery}
          />
        ) : (
          <Segmented
            label={t('dates.view')}
            options={Object.keys(VIEWS).map((value) => ({
              value,
              label: t(`dates.views.${value}`),
            }))}
            value={shown}
            onChange={setShown}
          />
        )}
      </View>
      {isReady ? <Content {...chosen} query={query} onAdd={add} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs } });
