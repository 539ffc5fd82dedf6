export { IntroScreen as default } from '@/features/auth/intro-screen';
