const MEBIBYTE = 1024 * 1024;

/** One CSV record. The longest real one is about 2 kB. */
export const MAX_RECORD_BYTES = MEBIBYTE;
/** A body that is held in memory whole. The largest recording is 3 MB. */
export const MAX_BUFFERED_BYTES = 32 * MEBIBYTE;
/** A zip member, which is streamed. The largest real one is 36 MB. */
export const MAX_UNPACKED_BYTES = 512 * MEBIBYTE;
/** Pages of one query. The longest real query has 7. */
export const MAX_PAGE_COUNT = 20;
/** Values kept from one file or query. The largest recording has about 35,000. */
export const MAX_VALUE_COUNT = 500_000;
