import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';
import { cornerRadius } from '../../../theme';

interface SquareIconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  backgroundColor?: string;
  isDisabled?: boolean;
}

export function SquareIconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  isDisabled,
}: SquareIconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <AppIcon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadius },
});
