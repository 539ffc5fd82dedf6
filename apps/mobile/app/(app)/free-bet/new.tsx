export { AddFreeBetScreen as default } from '@/features/free-bets/add-free-bet-screen';
