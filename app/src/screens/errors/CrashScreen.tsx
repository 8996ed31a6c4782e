import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { FatalErrorScreen } from './FatalErrorScreen';
import { AppButton } from '../../components/base/AppButton';
import { useCacheReset } from '../../stores/useCacheReset';
import { getText } from '../../translations';

/** The error boundary's fallback. Its reset discards the cache, which may have caused the error. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const resetCache = useCacheReset();
  return (
    <FatalErrorScreen title={getText('fatalError.title')} message={getText('fatalError.message')}>
      <AppButton
        icon="refresh"
        label={getText('fatalError.reload')}
        onPress={() => resetCache().finally(resetErrorBoundary)}
      />
    </FatalErrorScreen>
  );
}
