import { useLocalSearchParams } from 'expo-router';
import { DrillDownScreen } from '@/features/dashboard/drill-down/drill-down-screen';

export default function BetsRoute() {
  return <DrillDownScreen params={useLocalSearchParams()} />;
}
