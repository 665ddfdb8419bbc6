/** Callers load no larger file for the decoder. It is stored and downloaded like any other. */
export const MAX_DECODE_BYTES = 64 * 2 ** 20

/** More than a 108-megapixel phone camera gives, or A3 at 600 dpi. */
export const MAX_PIXELS = 120_000_000

export const MAX_PAGES = 2000

export const MAX_TEXT_LENGTH = 200_000

export const MAX_SHEET_ROWS = 10_000

export const MAX_SHEET_COLUMNS = 100

/** For one part of an Office file, unpacked. */
export const MAX_OFFICE_PART_BYTES = 512 * 2 ** 20

export const MAX_XML_DEPTH = 256

/** An invoice may carry its PDF inside it. */
export const MAX_XML_INVOICE_BYTES = 16 * 2 ** 20

export const MAIL_LIMITS = { maxNestingDepth: 20, maxPartCount: 500, maxHeadersSize: 2 ** 20, maxRfc822NestingDepth: 3 }

/** The rest of a longer body is not read. */
export const MAX_MAIL_HTML_LENGTH = 300_000

export const MAX_PROCESS_BYTES = 2 * 2 ** 30

/** Less than the app's 20-second timeout, so that the app gets the real error. */
export const PREVIEW_TIMEOUT_MS = 15_000

export const RECOGNITION_TIMEOUT_MS = 120_000
