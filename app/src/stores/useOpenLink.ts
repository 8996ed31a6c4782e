import { Linking } from 'react-native';

import { useShowToast } from './toastStore';
import { getText } from '../translations';

/** Returns a function that opens a URL, or shows it in a toast if no app can. */
export function useOpenLink(): (url: string) => void {
  const showToast = useShowToast();
  return (url) => {
    Linking.openURL(url).catch(() =>
      showToast({ message: getText('settings.linkFailed', { url }) }),
    );
  };
}
