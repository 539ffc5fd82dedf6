export { DashboardScreen as default } from '@/features/dashboard/overview/dashboard-screen';
