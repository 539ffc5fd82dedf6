import { currencySymbol } from '@mbt/domain';
import { useSettings } from '@/services/settings';
import { Chip, ChipRow } from '@/ui';

const MOST_AT_ONCE = 4;

const promptsIn = (currency: string) => [
  'Explain qualifying bets',
  `${currencySymbol(currency)}10 at 3.0, lay 3.1, 2%`,
  'How do free bets work?',
  'Safer gambling',
  'What is liability?',
  'What mistakes should I avoid?',
  'What is value betting?',
];

export function SuggestedPrompts({ asked, onPick }: { asked: string[]; onPick: (prompt: string) => void }) {
  const prompts = promptsIn(useSettings((settings) => settings.homeCurrency)).filter(
    (prompt) => !asked.includes(prompt),
  );
  return (
    <ChipRow>
      {prompts.slice(0, MOST_AT_ONCE).map((prompt) => (
        <Chip key={prompt} label={prompt} icon={null} onPress={() => onPick(prompt)} />
      ))}
    </ChipRow>
  );
}
