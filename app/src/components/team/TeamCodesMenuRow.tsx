import type { ReactElement } from 'react';

import { tints } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { getText } from '../../translations';
import { MenuRow } from '../layout/MenuRow';

export function TeamCodesMenuRow(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <MenuRow
      icon="qrcode"
      tint={tints.info}
      title={getText('settings.codes')}
      subtitle={getText('settings.codesHelper')}
      onPress={() => navigation.navigate('TeamCodes')}
    />
  );
}
