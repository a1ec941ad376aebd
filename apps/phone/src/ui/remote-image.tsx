import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';

/** Retries a failed load when the phone reconnects. Tabs stay mounted, so the image would stay blank otherwise. */
export function RemoteImage(imageProps: Omit<ImageProps, 'onError'>): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!hasFailed) return;
    return onlineManager.subscribe((isOnline) => {
      if (!isOnline) return;
      setHasFailed(false);
      setRetryCount((count) => count + 1);
    });
  }, [hasFailed]);

  return <Image key={retryCount} {...imageProps} onError={() => setHasFailed(true)} />;
}
