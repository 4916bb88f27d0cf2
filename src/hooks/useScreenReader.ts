import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void screenReader.isEnabled().then(setIsEnabled);
    return screenReader.subscribe(setIsEnabled);
  }, [screenReader]);

  return isEnabled;
}

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [screenReader, message]);
}
