import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, tints } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { useDeletionRunner, type PendingDeletion } from '../../stores/session/useDeletion';
import { useSignOut } from '../../stores/session/useSignOut';
import { getText } from '../../translations';

interface DeletionScreenProps {
  userId: string;
  deletion: PendingDeletion;
}

export function DeletionScreen({ userId, deletion }: DeletionScreenProps): ReactElement {
  const { hasFailed, retry } = useDeletionRunner(userId, deletion);
  const signOut = useSignOut();
  const name = deletion.target === 'team' ? deletion.teamName : getText('deletion.account');
  return (
    <CenteredScreen aria-live="polite">
      {hasFailed ? (
        <EmptyCard
          icon="alert-outline"
          tint={tints.warning}
          title={getText('deletion.stalledTitle', { name })}
          message={getText('deletion.stalledBody')}
        >
          <AppButton label={getText('common.retry')} onPress={retry} />
          <AppButton variant="text" label={getText('deletion.signOut')} onPress={signOut} />
        </EmptyCard>
      ) : (
        <EmptyCard
          icon="trash-can-outline"
          tint={tints.error}
          title={getText('deletion.pendingTitle', { name })}
          message={getText('deletion.pendingBody')}
        >
          <ActivityIndicator aria-label={getText('common.loading')} color={colors.mutedText} />
        </EmptyCard>
      )}
    </CenteredScreen>
  );
}
