import { BET_TYPES, formatMoney, newDraft, type BetType, type Draft } from '@mbt/domain';
import type { Answer } from '../answer';
import { SAFER_GAMBLING } from '../safer-gambling';
import { figureLines } from '../sum-text';

export interface Lesson {
  id: string;
  /** The words that name its subject, and those that only hint at it. */
  subject: string;
  hints: string;
  teach(currency: string): Omit<Answer, 'counts'> & Partial<Answer>;
}

const STAKE = 10;

const plain =
  (text: string): Lesson['teach'] =>
  () => ({ text });

/** A lesson that ends on a worked example, whose figures come from the calculator that its card opens. */
const worked =
  (type: BetType, texts: Draft['texts'], write: (stake: string) => string): Lesson['teach'] =>
  (currency) => {
    const calculation = {
      ...newDraft(type, { [type === 'unwantedLay' ? 'layStake' : 'backStake']: `${STAKE}`, ...texts }),
      currency,
    };
    return { text: `${write(formatMoney(STAKE * 100, currency))}\n\n${figureLines(calculation)}`, calculation };
  };

const calculatorList = Object.values(BET_TYPES)
  .map(
    ({ calculatorName, explanation, premiumCalculator }) =>
      `• ${calculatorName}${premiumCalculator ? ' (Premium)' : ''}: ${explanation}`,
  )
  .join('\n');

export const LESSONS: Lesson[] = [
  {
    id: 'basics',
    subject: 'matched start started begin beginner basics new first offer offers',
    hints: 'signup sign up steps money make profit bankroll teach learn risk safe guaranteed strategy',
    teach:
      plain(`Matched betting turns bookmakers’ offers into cash by covering every result. You back something at the bookmaker and lay it, which is betting against it, at an exchange.

1. Read the offer’s terms, and check that you can cover the lay’s liability.
2. Place a qualifying bet and lay it, for a small, known loss.
3. Place the free bet that it unlocks and lay that too. This is where the profit is.
4. Log both, and settle them when the result is in.

It is low risk, not no risk: odds move, people make slips, and bookmakers can withdraw offers. Start small, with money that you can spare.`),
  },
  {
    id: 'qualifying',
    subject: 'qualifying qualifier qualify',
    hints: 'loss lose losing standard lay unlock free close odds minimum',
    teach: worked(
      'qualifying',
      { backOdds: '3.0', layOdds: '3.1', commission: '2' },
      (
        stake,
      ) => `A qualifying bet is the one that you place with your own money to unlock an offer. You lay the same selection at an exchange, so that you lose about the same small amount whoever wins.

Look for back and lay odds that are close together, and keep to the offer’s minimum odds and stake.

Say you back ${stake} at 3.0 and lay at 3.1, with 2% commission:`,
    ),
  },
  {
    id: 'free-bets',
    subject: 'free freebet snr sr returned',
    hints: 'stake convert cash best odds retention token expire expiry profit use strategy',
    teach: worked(
      'freeSNR',
      { backOdds: '5.0', layOdds: '5.2', commission: '2' },
      (stake) => `A free bet is staked with the bookmaker’s money, so laying it leaves a profit whoever wins.

Most are SNR, stake not returned: a win pays only the winnings. Higher odds keep more of the value, often 70 to 80%, but need more in your exchange account. With the rarer SR, stake returned, a win pays the stake too, so any close odds will do.

Say you put a ${stake} SNR free bet on at 5.0 and lay at 5.2, with 2% commission:`,
    ),
  },
  {
    id: 'laying',
    subject: 'lay laying back backing exchange',
    hints: 'bookmaker bookie against liquidity betfair smarkets matchbook',
    teach: plain(`To back is to bet that something will happen. To lay is to bet that it won’t.

You lay at an exchange, where you take the bookmaker’s part against another customer. If the selection loses, you win their stake, less commission. If it wins, you pay their winnings, which is your liability.

A lay covers you only once it is matched. Check that enough money is on offer at your odds before you place the back bet.`),
  },
  {
    id: 'liability',
    subject: 'liability liabilities commission',
    hints: 'lay exchange fee charge balance funds need percent calculated betfair smarkets matchbook',
    teach: worked(
      'qualifying',
      { backOdds: '6.0', layOdds: '6.2', commission: '5' },
      (
        stake,
      ) => `Liability is what you pay if your lay loses: the lay stake × (lay odds − 1). The exchange holds it until the result, so it must be in your account first. When you do pay it, your winnings at the bookmaker make up for it.

Commission is the exchange’s share of a winning lay, usually 0 to 5%. You pay none on a lay that loses. Use your own account’s rate, since it changes the lay stake.

Say you back ${stake} at 6.0 and lay at 6.2, with 5% commission:`,
    ),
  },
  {
    id: 'odds',
    subject: 'odds decimal fractional fraction evens',
    hints: 'convert price read',
    teach:
      plain(`Decimal odds show the whole return for each unit staked, stake included. Fractional odds show only the winnings.

To turn a fraction into a decimal, divide it out and add 1. So 5/2 is 3.5, and evens is 2.0.

Exchanges use decimals. The calculators here take either.`),
  },
  {
    id: 'unwanted-lay',
    subject: 'unwanted forgot accidentally accidental',
    hints: 'lay laid back cover fix missing rejected matched',
    teach: worked(
      'unwantedLay',
      { layOdds: '2.0', backOdds: '1.95', commission: '2' },
      (
        stake,
      ) => `An unwanted lay is one that was matched with no back bet behind it, so the whole liability is at risk. It happens to everyone. Cancel any part that is still unmatched, then back the same selection at the best odds that you can get, which evens out the two results.

Say you laid ${stake} at 2.0, with 2% commission, and can now back at 1.95:`,
    ),
  },
  {
    id: 'value',
    subject: 'value ev expected',
    hints: 'edge probability chance variance positive matched',
    teach: worked(
      'value',
      { backOdds: '2.2', probability: '50', commission: '0' },
      (
        stake,
      ) => `A value bet is one whose odds are longer than its true chance deserves. There is no lay, so any one bet can lose its whole stake, and long losing runs are normal.

Expected value is the average result over very many such bets. It is only as good as your estimate of the chance, so keep stakes small.

Say you back ${stake} at 2.2 on a true 50% chance:`,
    ),
  },
  {
    id: 'calculators',
    subject: 'calculator calculators sequential accumulator acca early payout 2up eachway',
    hints: 'which lay use choose type extra place',
    teach: plain(
      `Each calculator shows what to stake and what each result pays. “Save as bet” then logs it.\n\n${calculatorList}`,
    ),
  },
  {
    id: 'mistakes',
    subject: 'mistake mistakes error errors wrong pitfalls unmatched',
    hints: 'common avoid beginner tips risks careful odds moved changed partly partially lay matched',
    teach: plain(`The slips that cost most:

• Backing at the exchange instead of laying.
• Laying a different selection or market.
• Leaving a lay unmatched. If the odds have moved, cancel what is unmatched and work it out again at the new price.
• Using the standard calculator for a free bet, or forgetting to select the free bet on the slip.
• Missing a term, such as minimum odds or the expiry time.
• Rules that differ between the two sites, as when a tennis player retires.

Check that the liability is covered, place the back bet, lay straight away and log both.`),
  },
  {
    id: 'restrictions',
    subject: 'gubbed gubbing restricted restrictions banned limited',
    hints: 'account accounts bookmaker bookie closed avoid',
    teach:
      plain(`Bookmakers may limit your stakes or stop sending you offers, which bettors call being gubbed. It happens to most people in time, and nothing is sure to prevent it.

Your balance is still yours to withdraw. Keep to one account at each bookmaker, in your own name: using someone else’s breaks their terms and can be fraud.`),
  },
  {
    id: 'safer-gambling',
    subject: 'safer gambling responsibly worried',
    hints: 'limit limits deposit break stop support safe',
    teach: () => ({ text: SAFER_GAMBLING, counts: false }),
  },
];
