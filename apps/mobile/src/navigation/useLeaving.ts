import { useEffect, useState } from 'react';
import { goBack } from './index';

/** Leaves a saved form one render later, once `left` has turned off its guard on unsaved changes. */
export function useLeaving() {
  const [way, setWay] = useState<{ go: () => void }>();
  useEffect(() => {
    way?.go();
  }, [way]);
  return { left: !!way, leave: (go: () => void = goBack) => setWay({ go }) };
}
