import { assistantPlacing, BET_TYPES, draftOf, keyFiguresOf, readDraft, type Calculation } from '@mbt/domain';
import { router } from 'expo-router';
import { calculatorHref } from '@/features/calculators/links';
import { decimalMark, money } from '@/features/shared/format';
import { Group, Row, Tile } from '@/ui';

export function CalculationCard({ calculation }: { calculation: Calculation }) {
  const { type, currency } = calculation;
  // A newer server may know a bet type that this app does not.
  const terms = type in BET_TYPES && readDraft(calculation, assistantPlacing(type), '.').terms;
  if (!terms) return null;
  const [headline] = keyFiguresOf(calculation);
  return (
    <Group>
      <Row
        title="Open in calculator"
        titleTone="brand"
        subtitle={`${BET_TYPES[type].calculatorName}${headline ? ` · ${headline.label} ${money(headline.amount, currency)}` : ''}`}
        leading={<Tile icon="calculator-outline" />}
        chevron
        onPress={() => router.push(calculatorHref(draftOf(terms, decimalMark)))}
      />
    </Group>
  );
}
