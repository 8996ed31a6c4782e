import type { ReactElement } from 'react';

import { getText } from '../../translations';
import { SwitchRow } from '../forms/SwitchRow';

interface VisibilitySwitchProps {
  isPublic: boolean;
  onChange: (isPublic: boolean) => void;
}

export function VisibilitySwitch({ isPublic, onChange }: VisibilitySwitchProps): ReactElement {
  return (
    <SwitchRow
      label={getText('award.isPublic')}
      helperText={getText(isPublic ? 'award.publicHelper' : 'award.privateHelper')}
      isOn={isPublic}
      onChange={onChange}
    />
  );
}
