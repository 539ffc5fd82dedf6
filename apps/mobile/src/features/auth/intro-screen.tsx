import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, Group, layout, Row, Tile, Txt, type IconName } from '@/ui';
import { AuthPage } from './auth-page';

const POINTS: { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'calculator-outline', title: 'Work out the lay', subtitle: 'Exact stakes, with workings' },
  { icon: 'receipt-outline', title: 'Log it and settle it', subtitle: 'In a few taps, online or off' },
  { icon: 'wallet-outline', title: 'See your profit', subtitle: 'Account by account' },
];

export function IntroScreen() {
  return (
    <AuthPage
      tall
      title={'Every bet,\nto the penny'}
      lead="Calculators and a profit tracker for matched and value betting."
    >
      <Group>
        {POINTS.map(({ icon, ...text }) => (
          <Row key={icon} {...text} leading={<Tile icon={icon} />} />
        ))}
      </Group>
      <View style={layout.fill} />
      <Button label="Create account" onPress={() => router.replace('/sign-up')} />
      <Button label="Sign in" variant="secondary" onPress={() => router.replace('/sign-in')} />
      <Txt variant="caption" tone="secondary" align="center">
        For over-18s. Only stake what you can afford to lose.
      </Txt>
    </AuthPage>
  );
}
