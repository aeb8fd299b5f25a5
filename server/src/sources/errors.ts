/** The publisher answered 304: nothing changed since the last stored release. */
export class NotModifiedError extends Error {
  constructor(url: string) {
    super(`HTTP 304 for ${url}`);
  }
}

export class NotFoundError extends Error {
  constructor(url: string) {
    super(`HTTP 404 for ${url}`);
  }
}

/** The release is malformed. `message` names the cause for the operator. */
export class InvalidReleaseError extends Error {}

/** A rejection handler that turns `NotFoundError` into null. */
export const ignoreNotFound = (error: unknown): null => {
  if (error instanceof NotFoundError) {
    return null;
  }
  throw error;
};
