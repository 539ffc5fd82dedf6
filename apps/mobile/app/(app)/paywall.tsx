import { useLocalSearchParams } from 'expo-router';
import { PaywallScreen } from '@/features/premium/paywall-screen';

export default function PaywallRoute() {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <PaywallScreen feature={feature} />;
}
