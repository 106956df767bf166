/** What this folder's sheets cannot open without, for the test that opens them all. */
import { AKI } from '@/testing/renderScreen';

export default ({ today }) => ({
  report: { month: today.slice(0, 7) },
  reportEntries: { title: 'Today', query: { from: today, to: today } },
  settleUp: { payeeId: AKI.id },
});
