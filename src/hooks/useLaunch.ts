import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

void preventAutoHideAsync();

/** Whether the first screen can show. The splash stays until the fonts and the language are there. */
export function useLaunch(launch: Promise<unknown>): boolean {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (isReady) hide();
    else void launch.then(() => setReady(true));
  }, [isReady, launch]);
  return isReady;
}
