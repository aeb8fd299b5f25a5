import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';

export const useStartup = () => {
  const { device, isLoaded, load } = useRuntime();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>(
    isLoaded() ? 'ready' : 'loading',
  );

  const loadStorage = useCallback(async () => {
    try {
      await load();
      setStatus('ready');
    } catch (error) {
      device.logError('load', error);
      setStatus('failed');
    }
  }, [device, load]);

  useEffect(() => {
    void loadStorage();
  }, [loadStorage]);

  return { status, retry: loadStorage };
};
