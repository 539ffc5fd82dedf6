import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../theme/colors';
import type { Tone } from './txt';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

export function Icon({ name, size = 20, tone = 'text', color }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
