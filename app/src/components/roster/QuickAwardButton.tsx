import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../../../theme';
import type { QuickAward } from '../../stores/awards/quickAward';
import type { QuickAwardActions } from '../../stores/awards/useQuickAwards';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';

function getActionName({ state }: QuickAward): keyof QuickAwardActions {
  if (state.status !== 'failed') return 'undoAward';
  return state.isRetryable ? 'retryAward' : 'dismissAward';
}

interface QuickAwardButtonProps {
  quickAward: QuickAward;
  actions: QuickAwardActions;
  style?: StyleProp<ViewStyle>;
}

/** Undo, Retry or Dismiss for one tap, or a spinner while it is pending. */
export function QuickAwardButton({
  quickAward,
  actions,
  style,
}: QuickAwardButtonProps): ReactElement {
  const name = quickAward.player.displayName;
  if (quickAward.state.status === 'pending') {
    return (
      <ActivityIndicator
        aria-label={getText('quickAward.pendingLabel', { name })}
        color={colors.mutedText}
        style={style}
      />
    );
  }
  const actionName = getActionName(quickAward);
  return (
    <AppButton
      variant={actionName === 'retryAward' ? 'primary' : 'secondary'}
      label={getText(`quickAward.${actionName}.text`)}
      accessibilityLabel={getText(`quickAward.${actionName}.label`, { name })}
      onPress={() => actions[actionName](quickAward)}
      style={style}
    />
  );
}
