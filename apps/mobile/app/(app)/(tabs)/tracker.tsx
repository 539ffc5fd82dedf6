export { TrackerScreen as default } from '@/features/bets/tracker-screen';
