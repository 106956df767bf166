/** The Home tab: the money at a glance, the three usual actions, and what is coming. */
import { BelowFold } from '@/components/BelowFold';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/hooks/account';
import { useText } from '@/locales';
import HomeScreenHint from '../auth/HomeScreenHint';
import HomeDates from '../dates/HomeDates';
import HomeMemories from '../dates/HomeMemories';
import HomeCycle from '../health/HomeCycle';
import DueReminders from '../settings/DueReminders';
import SetUpCard from '../settings/SetUpCard';
import HomeMoney from '../wallet/home/HomeMoney';
import HomeRecent from '../wallet/home/HomeRecent';
import { BalanceCard } from './BalanceCard';
import { CoupleBadge } from './CoupleBadge';
import { QuickActions } from './QuickActions';

const Memories = () => (
  <BelowFold>
    <HomeMemories />
  </BelowFold>
);

const Recent = () => (
  <BelowFold>
    <HomeRecent />
  </BelowFold>
);

const CARDS = [
  SetUpCard,
  DueReminders,
  HomeDates,
  HomeCycle,
  HomeMoney,
  Recent,
  Memories,
  HomeScreenHint,
];

export default function HomeScreen() {
  const { t } = useText();
  const { user } = useAccount();
  const name = user?.displayName;
  return (
    <Screen
      title={name ? t('home.greeting', { name }) : t('common.tabs.Home')}
      actions={<CoupleBadge />}
    >
      <BalanceCard />
      <QuickActions tracks={user?.isTracker} />
      {CARDS.map((HomeCard, place) => (
        <ErrorBoundary key={place}>
          <HomeCard />
        </ErrorBoundary>
      ))}
    </Screen>
  );
}
