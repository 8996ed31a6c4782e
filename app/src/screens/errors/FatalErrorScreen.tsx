import type { ReactElement, ReactNode } from 'react';

import { tints } from '../../../theme';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { CenteredScreen } from '../../components/layout/CenteredScreen';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Replaces the whole app. It needs no store and no navigator. */
export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  return (
    <CenteredScreen>
      <EmptyCard icon="alert-circle-outline" tint={tints.error} {...props} />
    </CenteredScreen>
  );
}
