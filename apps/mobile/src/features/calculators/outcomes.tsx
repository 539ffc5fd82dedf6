import { resultOf } from '@mbt/domain';
import type { DraftEditor } from '@/features/bets/draft/draft-editor';
import { profitValue, signedMoney } from '@/features/shared/format';
import { Group, Row, Txt } from '@/ui';

/** Each outcome's profit, and how it falls between the two accounts. */
export function Outcomes({ editor: { terms, plan, placing, currencies } }: { editor: DraftEditor }) {
  if (!terms || !plan) {
    return (
      <Txt variant="secondary" tone="secondary" align="center">
        Fill in the numbers to see what each result pays.
      </Txt>
    );
  }
  return (
    <Group>
      {plan.outcomes.map((outcome) => {
        const { back, lay, profit } = resultOf(outcome, terms);
        const split = `Bookmaker\u00a0${signedMoney(back.amount, null)} · Exchange\u00a0${signedMoney(lay.amount, null)}`;
        const key = outcome.key ?? outcome.id;
        return (
          <Row
            key={key}
            testID={key}
            title={outcome.label}
            subtitle={placing.laid ? split : undefined}
            {...profitValue(profit, currencies.back)}
          />
        );
      })}
    </Group>
  );
}
