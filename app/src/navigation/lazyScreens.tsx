import { useEffect, useState, type ComponentType } from 'react';

const createScreenLoader = <Screens,>(
  importScreens: () => Promise<Screens>,
) => {
  let loadedScreens: Screens | undefined;
  const loadScreens = async () => (loadedScreens ??= await importScreens());

  /** Unlike React.lazy, this renders at once when the module has been preloaded. */
  const createScreen = (name: keyof Screens) => {
    const LazyScreen = (props: object) => {
      const [screens, setScreens] = useState(loadedScreens);
      useEffect(() => {
        void loadScreens().then(setScreens);
      }, []);
      const Screen = screens?.[name] as ComponentType | undefined;
      return Screen ? <Screen {...props} /> : null;
    };
    return LazyScreen;
  };
  return { loadScreens, createScreen };
};

const contentLoader = createScreenLoader(() => import('./contentScreens'));
const formLoader = createScreenLoader(() => import('./formScreens'));

export const createContentScreen = contentLoader.createScreen;
export const createFormScreen = formLoader.createScreen;

/** In two steps, because evaluating both modules in one task would delay a tap. */
export const preloadScreens = async () => {
  await contentLoader.loadScreens();
  await formLoader.loadScreens();
};
