import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../state/servicesContext';

import { createActionForUrl } from './incomingUrls';

/** Opens the route named by a link or a tapped notification, at launch and afterwards. */
export function useIncomingUrls(): void {
  const navigation = useNavigation();
  const { links, notifications } = useServices();

  useEffect(() => {
    function openUrl(url: string | null): void {
      const action = url && createActionForUrl(url);
      if (action) navigation.dispatch(action);
    }

    const tappedUrl = notifications.takeLaunchUrl();
    links.getInitialUrl().then((url) => openUrl(tappedUrl ?? url), console.error);
    const unsubscribers = [links.subscribe(openUrl), notifications.subscribeToTaps(openUrl)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, links, notifications]);
}
