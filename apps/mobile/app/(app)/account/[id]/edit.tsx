import { useLocalSearchParams } from 'expo-router';
import { EditAccountScreen } from '@/features/accounts/account-form-screen';

export default function EditAccountRoute() {
  return <EditAccountScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
