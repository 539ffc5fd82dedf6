import { router } from 'expo-router';
import type { ListedFreeBet } from '@/storage/free-bets';
import { Group, SectionTitle } from '@/ui';
import { FreeBetRow } from './free-bet-row';

const MOST_SHOWN = 5;

/** A few free bets on another screen, with a way to the rest. */
export function FreeBetSection({ title, freeBets }: { title: string; freeBets: ListedFreeBet[] }) {
  if (!freeBets.length) return null;
  const seeAll = { label: `See all ${freeBets.length}`, onPress: () => router.navigate('/free-bets') };
  return (
    <>
      <SectionTitle title={title} action={freeBets.length > MOST_SHOWN ? seeAll : undefined} />
      <Group>
        {freeBets.slice(0, MOST_SHOWN).map((listed) => (
          <FreeBetRow key={listed.freeBet.id} listed={listed} />
        ))}
      </Group>
    </>
  );
}
