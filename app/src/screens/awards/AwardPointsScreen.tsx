import { filterPlayersByIds, listActivePlayers, listMembershipIds } from '@varsity99/core';
import { useMemo, useState, type ReactElement } from 'react';

import { AwardContentFields } from './AwardContentFields';
import { RecipientsField } from './RecipientsField';
import { AwardSubmitButton } from '../../components/awards/AwardSubmitButton';
import { VisibilityCaption } from '../../components/awards/VisibilityCaption';
import { OverlookedSuggestions } from '../../components/insights/OverlookedSuggestions';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { DiscardGuard } from '../../modals/DiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useAwardForm } from '../../stores/awards/useAwardForm';
import { useAwardSubmission } from '../../stores/awards/useAwardSubmission';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useAction } from '../../stores/useAction';
import { getFieldErrorText, getText } from '../../translations';

export function AwardPointsScreen({ route }: ScreenProps<'AwardPoints'>): ReactElement {
  const { team } = useCurrentTeam();
  const [isSaved, setIsSaved] = useState(false);
  const submitAward = useAwardSubmission(() => setIsSaved(true));
  const awardForm = useAwardForm(route.params.membershipIds);
  const { form, values } = awardForm;
  const { errors, isSubmitted } = form.formState;

  const players = useMemo(() => listActivePlayers(team), [team]);
  const recipients = filterPlayersByIds(players, values.membershipIds);
  const recipientIds = listMembershipIds(recipients);

  function setRecipientIds(membershipIds: string[]): void {
    form.setValue('membershipIds', membershipIds, { shouldValidate: isSubmitted });
  }

  const submitAction = useAction(() => {
    // Omits a player who was removed while the form was open.
    form.setValue('membershipIds', recipientIds);
    return form.handleSubmit(submitAward)();
  });
  // An unconfirmed award may have been saved, and only this form can retry it without a duplicate.
  const isUnconfirmed = submitAction.isPending || (isSubmitted && recipients.length > 0);
  const hasChanges = awardForm.hasTypedNote || recipients.length > 1 || isUnconfirmed;

  return (
    <ScrollScreen
      footer={
        <>
          <VisibilityCaption isPublic={values.isPublic} />
          <AwardSubmitButton
            recipientIds={recipientIds}
            label={getText('award.submit', { count: values.points })}
            isLoading={submitAction.isPending}
            onPress={submitAction.run}
          />
        </>
      }
    >
      <Card>
        <RecipientsField
          players={players}
          recipients={recipients}
          errorText={
            errors.membershipIds?.message && getFieldErrorText(errors.membershipIds.message)
          }
          onChange={setRecipientIds}
        />
        <OverlookedSuggestions
          selectedIds={recipientIds}
          onAdd={(membershipId) => setRecipientIds([...recipientIds, membershipId])}
        />
      </Card>
      <AwardContentFields {...awardForm} />
      <DiscardGuard
        hasChanges={hasChanges}
        message={isUnconfirmed ? getText('discard.unconfirmedAward') : undefined}
        shouldClose={isSaved}
      />
    </ScrollScreen>
  );
}
