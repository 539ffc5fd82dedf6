import { useLocalSearchParams } from 'expo-router';
import { CalculatorScreen } from '@/features/calculators/calculator-screen';

export default function CalculatorRoute() {
  return <CalculatorScreen params={useLocalSearchParams()} />;
}
