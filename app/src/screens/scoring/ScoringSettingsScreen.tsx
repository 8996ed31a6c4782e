import type { ScoringSettings } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { NoSchoolDatesCard } from './NoSchoolDatesCard';
import { RatingScaleCard } from './RatingScaleCard';
import { AppButton } from '../../components/base/AppButton';
import { Notice } from '../../components/feedback/Notice';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { BadgePreviewDialog } from '../../modals/BadgePreviewDialog';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useShowToast } from '../../stores/toastStore';
import { useAction } from '../../stores/useAction';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';

type Edits = Partial<Omit<ScoringSettings, 'timeZone'>>;

export function ScoringSettingsScreen(): ReactElement {
  const { team, seasons } = useCurrentTeam();
  const updateScoringSettings = useCallable('updateScoringSettings');
  const showToast = useShowToast();
  const [edits, setEdits] = useState<Edits>({});
  const [step, setStep] = useState<'editing' | 'previewing' | 'saved'>('editing');

  const activeSeason = seasons.find(({ id }) => id === team.activeSeasonId);
  const settings = { ratingScale: team.ratingScale, noSchoolDates: team.noSchoolDates, ...edits };
  const hasChanges =
    settings.ratingScale !== team.ratingScale ||
    settings.noSchoolDates.join() !== team.noSchoolDates.join();

  const submitAction = useAction(async (confirmedEdits: Edits) => {
    // Retry after a further edit must not grant badges that no preview showed.
    if (activeSeason && confirmedEdits !== edits) {
      setStep('previewing');
      return;
    }
    await updateScoringSettings({ teamId: team.id, ...settings });
    showToast({ message: getText('scoringSettings.saved') });
    setStep('saved');
  });

  function saveSettings(): void {
    setStep('editing');
    void submitAction.run(edits);
  }

  return (
    <ScrollScreen
      footer={
        // Enabled without changes too: saving again completes an interrupted recompute.
        <AppButton
          label={getText(activeSeason ? 'scoringSettings.review' : 'common.save')}
          isLoading={submitAction.isPending}
          onPress={activeSeason ? () => setStep('previewing') : saveSettings}
        />
      }
    >
      {!activeSeason && <Notice tone="info" message={getText('scoringSettings.betweenSeasons')} />}
      <NoSchoolDatesCard
        dates={settings.noSchoolDates}
        onChange={(noSchoolDates) => setEdits({ ...edits, noSchoolDates })}
      />
      <RatingScaleCard
        value={settings.ratingScale}
        savedValue={team.ratingScale}
        onChange={(ratingScale) => setEdits({ ...edits, ratingScale })}
      />
      {activeSeason && step === 'previewing' && (
        <BadgePreviewDialog
          season={activeSeason}
          settings={settings}
          onConfirm={saveSettings}
          onCancel={() => setStep('editing')}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} shouldClose={step === 'saved'} />
    </ScrollScreen>
  );
}
