export { FreeBetsScreen as default } from '@/features/free-bets/free-bets-screen';
