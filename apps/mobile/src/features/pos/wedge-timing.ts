/** A scanner types a whole code, then Enter, with less than this between keys. */
export const SCANNER_GAP_MS = 120;
