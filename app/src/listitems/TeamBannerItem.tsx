import type { ReactElement } from 'react';

import { Touchable } from '../components/base/Touchable';
import { QueryFallback } from '../components/feedback/QueryFallback';
import { TeamBanner } from '../components/team/TeamBanner';
import { useSession } from '../stores/session/useSession';
import { useTeamData } from '../stores/team/useTeamLoader';
import { getText } from '../translations';

interface TeamBannerItemProps {
  teamId: string;
  /** Called in place of switching when `teamId` is already open. */
  onPressOpenTeam: () => void;
}

/** One of the user's teams. It can be opened once its data has loaded, so a switch works offline. */
export function TeamBannerItem({ teamId, onPressOpenTeam }: TeamBannerItemProps): ReactElement {
  const result = useTeamData(teamId);
  const isOpen = useSession((session) => session.teamId === teamId);
  const openTeam = useSession((session) => session.openTeam);
  if (!result.data) return <QueryFallback result={result} />;

  const { team, logoUrl, viewer } = result.data;
  const roleText = getText(`roles.${viewer.role}`);
  const subtitle = isOpen ? `${roleText} · ${getText('switchTeam.current')}` : roleText;
  return (
    <Touchable
      aria-label={`${team.name}, ${subtitle}`}
      onPress={() => (isOpen ? onPressOpenTeam() : openTeam(teamId))}
    >
      <TeamBanner teamName={team.name} subtitle={subtitle} logoUrl={logoUrl} teamColors={team} />
    </Touchable>
  );
}
