import type { ClaimRequest, Member } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerDetailsItem } from './PlayerDetailsItem';
import { spacing, tints } from '../../theme';
import { AppButton, type AppButtonProps } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { Card } from '../components/layout/Card';
import { RowCard } from '../components/layout/RowCard';
import { useNow } from '../stores/deviceStore';
import { getText } from '../translations';
import { formatElapsedTime } from '../translations/formats';

export type ClaimCommand = 'confirm' | 'pick' | 'admit' | 'decline';

interface ClaimRequestItemProps {
  request: ClaimRequest;
  suggestedPlayer: Member | null;
  canPick: boolean;
  canAdmit: boolean;
  isDisabled: boolean;
  onCommand: (command: ClaimCommand) => void;
}

export function ClaimRequestItem({
  request,
  suggestedPlayer,
  canPick,
  canAdmit,
  isDisabled,
  onCommand,
}: ClaimRequestItemProps): ReactElement {
  const now = useNow();

  function renderButton(command: ClaimCommand, variant: AppButtonProps['variant']): ReactElement {
    const label = getText(`claimRequests.commands.${command}`);
    return (
      <AppButton
        variant={variant}
        label={label}
        accessibilityLabel={`${label}: ${request.displayName}`}
        isDisabled={isDisabled}
        onPress={() => onCommand(command)}
        style={styles.button}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <PlayerDetailsItem
        player={request}
        trailing={<AppText variant="helper">{formatElapsedTime(request.createdAt, now)}</AppText>}
      />
      {suggestedPlayer ? (
        <RowCard style={styles.suggestion}>
          <AppText variant="sectionLabel" color={tints.success.text}>
            {getText('claimRequests.suggestion')}
          </AppText>
          <PlayerDetailsItem player={suggestedPlayer} />
          {renderButton('confirm', 'primary')}
        </RowCard>
      ) : (
        <AppText variant="secondary">
          {getText(canPick ? 'claimRequests.noSuggestion' : 'claimRequests.noUnclaimedPlayers')}
        </AppText>
      )}
      <View style={styles.buttons}>
        {canPick && renderButton('pick', 'secondary')}
        {canAdmit && renderButton('admit', 'secondary')}
        {renderButton('decline', 'destructive')}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  suggestion: {
    paddingVertical: spacing.md,
    backgroundColor: tints.success.fill,
    borderColor: tints.success.border,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
