import { useLocalSearchParams } from 'expo-router';
import { FreeBetScreen } from '@/features/free-bets/free-bet-screen';

export default function FreeBetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FreeBetScreen key={id} id={id} />;
}
