import { useEffect, useState, type ComponentType } from 'react';
import type * as LazyScreens from './lazyScreens';

let loadedScreens: typeof LazyScreens | undefined;

export const loadLazyScreens = async () => {
  loadedScreens ??= await import('./lazyScreens');
  return loadedScreens;
};

/** Unlike React.lazy, this renders at once when the module has been preloaded. */
export const createLazyScreen = (name: keyof typeof LazyScreens) => {
  const LazyScreen = (props: object) => {
    const [screens, setScreens] = useState(loadedScreens);
    useEffect(() => {
      void loadLazyScreens().then(setScreens);
    }, []);
    const Screen = screens?.[name] as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : null;
  };
  return LazyScreen;
};
