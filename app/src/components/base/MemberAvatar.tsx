import type { NamedMember } from '@varsity99/core';
import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { avatarColors, colors } from '../../../theme';
import { formatInitials } from '../../translations/formats';

function getAvatarColor(membershipId: string): string {
  const checksum = [...membershipId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? colors.brand;
}

interface MemberAvatarProps {
  member: NamedMember;
  size?: number;
}

export function MemberAvatar({ member, size = 40 }: MemberAvatarProps): ReactElement {
  return (
    <Avatar.Text
      aria-hidden
      size={size}
      label={formatInitials(member.displayName)}
      color={colors.onPrimary}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontSize: size * 0.38, lineHeight: size, fontWeight: '700' }}
      style={{ backgroundColor: getAvatarColor(member.membershipId) }}
    />
  );
}
