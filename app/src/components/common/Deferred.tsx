import {
  Children,
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';

/**
 * Mounts `children` one at a time in transitions, so that its siblings are drawn
 * first. A transition waits for a lazy child, so it needs no Suspense boundary.
 */
export const Deferred = ({ children }: PropsWithChildren) => {
  const childCount = Children.count(children);
  const [mountedCount, setMountedCount] = useState(0);
  useEffect(() => {
    if (mountedCount < childCount) {
      startTransition(() => setMountedCount(mountedCount + 1));
    }
  }, [childCount, mountedCount]);
  return Children.map(children, (child, index) =>
    index < mountedCount ? child : null,
  );
};
