import type { ReactElement } from 'react';

import { tints } from '../../../theme';
import { AppText } from '../../components/base/AppText';
import { IconCircle } from '../../components/base/IconCircle';
import { OwnClaimLinks } from '../../components/claims/OwnClaimLinks';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { ScreenProps } from '../../navigation/routes';
import { getText } from '../../translations';

export function RoleChoiceScreen({ navigation }: ScreenProps<'RoleChoice'>): ReactElement {
  return (
    <ScrollScreen>
      <AppText variant="title" role="heading">
        {getText('roleChoice.title')}
      </AppText>
      <AppText variant="secondary">{getText('roleChoice.body')}</AppText>
      <OwnClaimLinks />
      <Card>
        <ListRow
          title={getText('roleChoice.create')}
          subtitle={getText('roleChoice.createHelper')}
          leading={<IconCircle icon="whistle" size={52} />}
          onPress={() => navigation.navigate('CreateTeam')}
        />
      </Card>
      <Card>
        <ListRow
          title={getText('roleChoice.join')}
          subtitle={getText('roleChoice.joinHelper')}
          leading={<IconCircle icon="ticket-confirmation" size={52} tint={tints.success} />}
          onPress={() => navigation.navigate('JoinTeam')}
        />
      </Card>
    </ScrollScreen>
  );
}
