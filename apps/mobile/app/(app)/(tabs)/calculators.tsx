export { CalculatorsScreen as default } from '@/features/calculators/calculators-screen';
