import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  awardFormSchema,
  isPublicByDefault,
  LIMITS,
  listActivePlayers,
  listAwardableCategories,
  type Category,
} from '@varsity99/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppButton } from '../../components/base/AppButton';
import { AppText } from '../../components/base/AppText';
import { CategoryChip } from '../../components/base/CategoryChip';
import { Notice } from '../../components/feedback/Notice';
import { CategoryPicker } from '../../components/forms/CategoryPicker';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { PointsStepper } from '../../components/forms/PointsStepper';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { DiscardGuard } from '../../modals/DiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { createAwardAttempts, useAwardSubmission } from '../../stores/awards/useAwardSubmission';
import { useIsOffline } from '../../stores/deviceStore';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useRatedPlayers } from '../../stores/team/useRatedPlayers';
import { useAction } from '../../stores/useAction';
import { getFieldErrorText, getText } from '../../translations';
import { RecipientsField } from './RecipientsField';

const DEFAULT_POINTS = 5;

export function AwardPointsScreen({ route }: ScreenProps<'AwardPoints'>): ReactElement {
  const { team, season, viewer } = useCurrentTeam();
  const isOffline = useIsOffline();
  const submitAward = useAwardSubmission();
  const [attempts] = useState(createAwardAttempts);
  const [isSaved, setIsSaved] = useState(false);
  const categories = listAwardableCategories(viewer.role);
  const [defaultCategory = 'classroom'] = categories;

  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: valibotResolver(awardFormSchema),
    defaultValues: {
      membershipIds: route.params.membershipIds,
      category: defaultCategory,
      points: DEFAULT_POINTS,
      note: '',
      isPublic: isPublicByDefault(defaultCategory),
    },
  });
  const [membershipIds, category, points, note, isPublic] = useWatch({
    control,
    name: ['membershipIds', 'category', 'points', 'note', 'isPublic'],
  });
  const { errors, touchedFields } = formState;

  const players = useMemo(() => listActivePlayers(team), [team]);
  const recipients = players.filter((player) => membershipIds.includes(player.membershipId));
  const playerAtLimit = useRatedPlayers().data?.find(
    ({ membershipId, stats }) =>
      stats.awardCount >= LIMITS.maxSeasonAwardCount && membershipIds.includes(membershipId),
  );

  const submit = useAction(() => {
    // Leaves out a player who was removed while the form was open.
    setValue(
      'membershipIds',
      recipients.map((player) => player.membershipId),
    );
    return handleSubmit(async (values) => {
      await submitAward(attempts, values);
      setIsSaved(true);
    })();
  });

  /** A change of category never publishes an award that was set to private or has a note. */
  function selectCategory(nextCategory: Category): void {
    const staysPrivate = !isPublic && (touchedFields.isPublic || note !== '');
    setValue('category', nextCategory);
    setValue('isPublic', !staysPrivate && isPublicByDefault(nextCategory));
  }

  return (
    <ScrollScreen
      footer={
        <>
          {season.status === 'closed' && (
            <Notice tone="warning" message={getText('errors.seasonClosed')} />
          )}
          {playerAtLimit && (
            <Notice
              tone="warning"
              message={getText('award.limitReached', {
                name: playerAtLimit.displayName,
                count: LIMITS.maxSeasonAwardCount,
              })}
            />
          )}
          {isOffline && (
            <AppText variant="secondary" isCentered>
              {getText('award.offlineNote')}
            </AppText>
          )}
          <AppButton
            label={getText('award.submit', { count: points })}
            isDisabled={isOffline || playerAtLimit !== undefined || season.status === 'closed'}
            isLoading={submit.isPending}
            onPress={submit.run}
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
          onChange={(ids) =>
            setValue('membershipIds', ids, { shouldValidate: formState.isSubmitted })
          }
        />
      </Card>
      <Card>
        {categories.length > 1 ? (
          <CategoryPicker value={category} onChange={selectCategory} />
        ) : (
          <FieldFrame
            label={getText('award.category')}
            helperText={getText('award.teacherCategory')}
          >
            <Row>
              <CategoryChip category={category} />
            </Row>
          </FieldFrame>
        )}
        <PointsStepper points={points} onChange={(value) => setValue('points', value)} />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="note"
          label={getText('award.note')}
          placeholder={getText('award.notePlaceholder')}
          helperText={`${note.length}/${LIMITS.maxNoteLength}`}
          multiline
        />
        <SwitchRow
          label={getText('award.isPublic')}
          helperText={getText(isPublic ? 'award.publicHelper' : 'award.privateHelper')}
          isOn={isPublic}
          onChange={(value) => setValue('isPublic', value, { shouldTouch: true })}
        />
      </Card>
      <DiscardGuard hasChanges={note !== ''} shouldClose={isSaved} />
    </ScrollScreen>
  );
}
