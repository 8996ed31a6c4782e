import type { ReactElement, ReactNode } from 'react';

import { spacing, type Tint } from '../../../theme';
import type { IconName } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { IconCircle } from '../base/IconCircle';
import { Card } from '../layout/Card';
import { Fill, Row } from '../layout/Row';

interface IconHeaderCardProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function IconHeaderCard({
  icon,
  tint,
  title,
  subtitle,
  children,
}: IconHeaderCardProps): ReactElement {
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconCircle icon={icon} tint={tint} />
        <Fill>
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
          <AppText variant="helper">{subtitle}</AppText>
        </Fill>
      </Row>
      {children}
    </Card>
  );
}
