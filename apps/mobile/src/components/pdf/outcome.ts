export const MOST_PAGES = 2000;
export const MOST_ZOOM = 3;

const ELSEWHERE = 'Share it to open it in another app.';

export const PDF_PROBLEMS = {
  locked: `This PDF needs a password. ${ELSEWHERE}`,
  long: `This PDF has more than ${MOST_PAGES} pages. ${ELSEWHERE}`,
  unreadable: `This PDF could not be shown. ${ELSEWHERE}`,
};

export type PdfOutcome = 'opened' | keyof typeof PDF_PROBLEMS;

export const isPdfOutcome = (text: string): text is PdfOutcome =>
  text === 'opened' || Object.hasOwn(PDF_PROBLEMS, text);

export interface PdfViewProps {
  title: string;
  bytes: Uint8Array;
  /** Hears `opened`, a problem, or one and later the other. */
  report: (outcome: PdfOutcome) => void;
}
