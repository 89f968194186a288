import { useEffect, useState, type ComponentType } from 'react';
import { LoadFailure, PageFrame, Spinner } from '@/components';
import { useOnline } from '@/data';
import type * as Later from './later';

let screens: typeof Later | undefined;
const load = async () => (screens ??= await import('./later'));

// Fetched while the first screen is being drawn, so that the next one opens at once, also with the network gone by then.
// A failure here is left to the first screen that needs the script, which tries again.
setTimeout(() => load().catch(() => {}));

export function screen(name: keyof typeof Later): ComponentType {
  return function LaterScreen() {
    const [loaded, setLoaded] = useState(screens);
    const [failed, setFailed] = useState(false);
    const online = useOnline();
    useEffect(() => {
      load().then(setLoaded, () => setFailed(true));
    }, [online]);
    const Screen = loaded?.[name];
    if (Screen) return <Screen />;
    // After an update the server no longer has this page's script, so trying again means loading the page anew.
    return (
      <PageFrame>{failed ? <LoadFailure error={null} onRetry={() => location.reload()} /> : <Spinner />}</PageFrame>
    );
  };
}
