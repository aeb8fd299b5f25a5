import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';

/** Mounts `children` in a later, interruptible render, so that its siblings are drawn first. */
export const Deferred = ({ children }: PropsWithChildren) => {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
};
