import {useEffect, useState, type ReactElement} from 'react';
import type {ExternalAppLaunch, PreviewControls} from '../previewControls';

const BANNER_TIMEOUT_MS = 5_000;

interface Banner {
  title: string;
  body: string;
  onPress?: () => void;
}

function describeLaunch(launch: ExternalAppLaunch): Banner {
  switch (launch.app) {
    case 'dialer':
      return {title: 'Phone', body: `Calling ${launch.phone}`};
    case 'maps': {
      const {lat, lng} = launch.destination;
      return {
        title: 'Maps',
        body: `Directions to ${lat.toFixed(4)}, ${lng.toFixed(4)}`,
      };
    }
    case 'settings':
      return {title: 'Settings', body: 'All permissions granted'};
  }
}

interface Props {
  controls: PreviewControls;
}

/** What a phone shows outside the app: a notification, or another app opening. */
export function SystemBanner({controls}: Props): ReactElement | null {
  const [banner, setBanner] = useState<Banner | null>(null);

  useEffect(
    () =>
      controls.deviceStore.subscribe((state, previousState) => {
        const notification = state.notifications.at(-1);
        if (
          notification &&
          !previousState.notifications.includes(notification)
        ) {
          setBanner({
            ...notification,
            onPress: () => controls.pressNotification(notification),
          });
        }
        const launch = state.externalAppLaunches.at(-1);
        if (launch && !previousState.externalAppLaunches.includes(launch)) {
          setBanner(describeLaunch(launch));
        }
      }),
    [controls],
  );

  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  function pressBanner(): void {
    banner?.onPress?.();
    setBanner(null);
  }

  return (
    banner && (
      <button className="banner" dir="auto" onClick={pressBanner}>
        <strong>{banner.title}</strong>
        {banner.body}
      </button>
    )
  );
}
