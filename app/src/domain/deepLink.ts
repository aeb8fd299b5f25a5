import { PATHOGENS, type Pathogen } from '@tidemark/core';

export interface DeepLink {
  target: 'home' | 'recap' | Pathogen;
  placeId?: number;
}

const LINK_PATTERN = /^tidemark:\/\/([a-z/]+?)\/?(?:\?placeId=(\d+))?$/;
const TARGETS = ['home', 'recap', ...PATHOGENS] as const;

const getPath = (target: DeepLink['target']): string =>
  target === 'home' || target === 'recap' ? target : `pathogen/${target}`;

export const formatDeepLink = ({ target, placeId }: DeepLink): string =>
  `tidemark://${getPath(target)}${
    placeId === undefined ? '' : `?placeId=${placeId}`
  }`;

/** Null for a URL that is not one of the app's own links. */
export const parseDeepLink = (url: string): DeepLink | null => {
  const [, path, placeId] = LINK_PATTERN.exec(url) ?? [];
  const target = TARGETS.find(candidate => getPath(candidate) === path);
  return target
    ? { target, placeId: placeId === undefined ? undefined : Number(placeId) }
    : null;
};
