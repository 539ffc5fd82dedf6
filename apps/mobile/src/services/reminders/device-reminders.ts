import { Platform } from 'react-native';
import { createExpoReminders } from './expo-reminders';

export const reminders = createExpoReminders(() => import('expo-notifications'), Platform.OS);
