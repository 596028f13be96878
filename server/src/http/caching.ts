/** For an address that has a hash of its content in it. */
export const IMMUTABLE = 'public, max-age=31536000, immutable';

/** May be kept, but must be confirmed by the server before each use. */
export const REVALIDATE = 'no-cache';
