import { StyleSheet } from 'react-native';
import { useColors } from '../theme/colors';
import { MIN_TARGET } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `plain` is a bare glyph for headers, `tinted` sits on a disc (as on the brand field), `primary` on a brand disc. */
  variant?: 'plain' | 'tinted' | 'primary';
  disabled?: boolean;
  testID?: string;
};

export function IconButton({ icon, label, variant = 'plain', ...rest }: Props) {
  const colors = useColors();
  const backgroundColor = { plain: undefined, tinted: colors.brandTint, primary: colors.brandButton }[variant];
  return (
    <Tappable {...rest} aria-label={label} style={[styles.disc, { backgroundColor }, rest.disabled && styles.disabled]}>
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} tone={variant === 'primary' ? 'onFill' : 'brand'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: MIN_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
