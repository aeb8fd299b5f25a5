/** Matches any of `terms`, which are regex sources, as whole words. */
export const createTermPattern = (terms: string[], flags = 'i'): RegExp =>
  new RegExp(`(?<!\\w)(?:${terms.join('|')})(?!\\w)`, flags);

/** Removes the spelling differences that the term lists do not repeat. */
export const normalizeText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/\p{Dash}/gu, ' ')
    .replace(/[’‘]/g, "'")
    .replace(/&/g, ' and ')
    .replace(/\bSt\.? /gi, 'Saint ')
    .replace(/\s+/g, ' ');
