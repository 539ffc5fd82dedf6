export { NewAccountScreen as default } from '@/features/accounts/account-form-screen';
