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
import LostCopy from '../sync/LostCopy';
import NeedsALook from '../sync/NeedsALook';
import HomeMoney from '../wallet/home/HomeMoney';
import HomeRecent from '../wallet/home/HomeRecent';
import { BalanceCard } from './BalanceCard';
import { CoupleBadge } from './CoupleBadge';
import { QuickActions } from './QuickActions';

// Each shows only when it has something to say.
const CARDS = [NeedsALook, LostCopy, SetUpCard, DueReminders, HomeCycle, HomeDates];
const LOWER_CARDS = [HomeMoney, HomeRecent, HomeMemories, HomeScreenHint];

function Cards({ cards }) {
  return cards.map((HomeCard, place) => (
    <ErrorBoundary key={place}>
      <HomeCard />
    </ErrorBoundary>
  ));
}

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
      <Cards cards={CARDS} />
      <BelowFold>
        <Cards cards={LOWER_CARDS} />
      </BelowFold>
    </Screen>
  );
}
