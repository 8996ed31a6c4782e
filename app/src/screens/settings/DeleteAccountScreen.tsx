import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { isHeadCoachRole, passwordSchema } from '@varsity99/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';

import { tints } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { AppText } from '../../components/base/AppText';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { FormTextField } from '../../components/forms/FormTextField';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TeamBannerItem } from '../../listitems/TeamBannerItem';
import type { ScreenProps } from '../../navigation/routes';
import { useVerifyPassword } from '../../stores/session/useAuthRequests';
import { useStartDeletion } from '../../stores/session/useDeletion';
import { useSession } from '../../stores/session/useSession';
import { useOwnMemberships } from '../../stores/session/useTeamSelection';
import { useAction } from '../../stores/useAction';
import { getText } from '../../translations';

const confirmationSchema = v.object({ password: passwordSchema });

function DeleteAccountForm(): ReactElement {
  const email = useSession((session) => session.account?.email ?? '');
  const verifyPassword = useVerifyPassword();
  const startDeletion = useStartDeletion();
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(confirmationSchema),
    defaultValues: { password: '' },
  });
  const submitAction = useAction(
    handleSubmit(async ({ password }) => {
      await verifyPassword(password);
      await startDeletion({ target: 'account' });
    }),
    (errorCode) => {
      const isPasswordError = errorCode === 'wrongCredentials';
      if (isPasswordError) setError('password', { message: errorCode });
      return isPasswordError;
    },
  );

  return (
    <ScrollScreen
      footer={
        <AppButton
          variant="destructive"
          label={getText('deleteAccount.submit')}
          isLoading={submitAction.isPending}
          onPress={submitAction.run}
        />
      }
    >
      <EmptyCard
        icon="account-remove-outline"
        tint={tints.error}
        title={getText('deleteAccount.heading')}
        message={getText('deleteAccount.body', { email })}
      >
        {(['player', 'staff'] as const).map((memberType) => (
          <View key={memberType}>
            <AppText variant="bodyBold">{getText(`deleteAccount.${memberType}Title`)}</AppText>
            <AppText variant="secondary">{getText(`deleteAccount.${memberType}Body`)}</AppText>
          </View>
        ))}
      </EmptyCard>
      <Card>
        <FormTextField
          control={control}
          name="password"
          label={getText('welcome.password')}
          helperText={getText('deleteAccount.passwordHelper')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </ScrollScreen>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const memberships = useOwnMemberships();
  const headMemberships = memberships.data?.filter(({ role }) => isHeadCoachRole(role));
  if (headMemberships?.length === 0) return <DeleteAccountForm />;
  return (
    <ScrollScreen>
      {headMemberships ? (
        <EmptyCard
          icon="account-switch-outline"
          tint={tints.warning}
          title={getText('deleteAccount.ownsTeamTitle')}
          message={getText('deleteAccount.ownsTeamBody')}
        />
      ) : (
        <QueryFallback result={memberships} />
      )}
      {headMemberships?.map(({ teamId }) => (
        <TeamBannerItem
          key={teamId}
          teamId={teamId}
          onPressOpenTeam={() => navigation.navigate('TeamSettings')}
        />
      ))}
    </ScrollScreen>
  );
}
