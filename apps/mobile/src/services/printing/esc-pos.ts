import { fold, layOut, type Slip } from '@companion/core';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';

/**
 * Only these reach the printer: ASCII and the letters of code page 850, which nearly every model
 * has. The encoder would turn some other printable characters into command bytes.
 */
const UNPRINTABLE = /[^ -~À-ÿ¡¢£¥©®°±¼½¾¿«»µ·]/gu;
const LOOKALIKES: Record<string, string> = {
  '‘': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
  '•': '·',
  '€': 'EUR',
};

function respell(character: string): string | undefined {
  if (/\s|\p{Cc}/u.test(character)) return ' ';
  const folded = LOOKALIKES[character] ?? fold(character);
  if (!/^[ -~·]*$/.test(folded)) return undefined;
  return /\p{Lu}/u.test(character) ? folded.toUpperCase() : folded;
}

export function toEscPos(
  { rows }: Slip,
  { columns, openDrawer }: { columns: number; openDrawer?: boolean },
): { bytes: Uint8Array; misspelt: boolean } {
  let misspelt = false;
  const spell = (text: string): string =>
    text.normalize('NFC').replace(UNPRINTABLE, (character) => {
      const spelling = respell(character);
      misspelt ||= spelling === undefined;
      return spelling ?? '?';
    });
  const spelt = rows.map((row) => (row.kind === 'rule' ? row : { ...row, text: spell(row.text) }));

  const encoder = new ReceiptPrinterEncoder({ columns, newline: '\n', feedBeforeCut: 4 });
  encoder.initialize().codepage('cp850');
  if (openDrawer) encoder.pulse();
  for (const { text, strong } of layOut(spelt, columns)) encoder.bold(strong).line(text);
  return { bytes: encoder.bold(false).cut('partial').encode(), misspelt };
}
