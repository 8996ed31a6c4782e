import { isStaffRole } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { colors, spacing } from '../../../theme';
import { AppText } from '../../components/base/AppText';
import { IconCircle } from '../../components/base/IconCircle';
import { MemberAvatar } from '../../components/base/MemberAvatar';
import { SquareIconButton } from '../../components/base/SquareIconButton';
import { Card } from '../../components/layout/Card';
import { Fill, Row } from '../../components/layout/Row';
import { OwnNameDialog } from '../../modals/OwnNameDialog';
import { useSession } from '../../stores/session/useSession';
import { useOptionalTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

const AVATAR_SIZE = 56;

export function AccountCard(): ReactElement {
  const viewer = useOptionalTeam()?.viewer;
  const email = useSession((session) => session.account?.email);
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <Card>
      <Row gap={spacing.md}>
        {viewer ? (
          <MemberAvatar member={viewer} size={AVATAR_SIZE} />
        ) : (
          <IconCircle icon="account" size={AVATAR_SIZE} />
        )}
        <Fill>
          {viewer && <AppText variant="subheading">{viewer.displayName}</AppText>}
          {viewer && <AppText variant="secondary">{getText(`roles.${viewer.role}`)}</AppText>}
          <AppText
            variant={viewer ? 'helper' : 'rowTitle'}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {email}
          </AppText>
        </Fill>
        {viewer && isStaffRole(viewer.role) && (
          <SquareIconButton
            icon="pencil-outline"
            label={getText('settings.editName')}
            backgroundColor={colors.divider}
            onPress={() => setIsEditingName(true)}
          />
        )}
      </Row>
      {isEditingName && <OwnNameDialog onClose={() => setIsEditingName(false)} />}
    </Card>
  );
}
