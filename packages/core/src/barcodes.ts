function checked(digits: string): string[] {
  const gtin = digits.padStart(14, '0');
  let sum = 0;
  for (let place = 0; place < 14; place++) sum += Number(gtin[place]) * (place % 2 ? 1 : 3);
  return sum % 10 === 0 ? [gtin] : [];
}

/** UPC-E drops zeros from a UPC-A; its sixth data digit says where they were. */
function expandUpcE(code: string): string[] {
  if (!/^[01]/.test(code)) return [];
  const mode = Number(code[6]);
  const maker = mode < 3 ? code.slice(1, 3) + mode : code.slice(1, 1 + Math.min(mode, 5));
  const item = mode < 3 ? code.slice(3, 6) : mode < 5 ? code.slice(1 + mode, 6) : String(mode);
  return checked(code.charAt(0) + maker.padEnd(5, '0') + item.padStart(5, '0') + code.charAt(7));
}

/**
 * The 14-digit GTINs that a scan may stand for. There are two only for an 8-digit code
 * that is valid both as EAN-8 and as UPC-E, when the scanner did not say which it read.
 */
export function gtinsOf(scan: string, type?: string): string[] {
  const code = scan
    .trim()
    .replace(/^\][A-Za-z]\d/, '')
    .replace(/^\u001d/, '');
  if (/^\d{8}$/.test(code)) {
    return [
      ...(type === 'upc_e' ? [] : checked(code)),
      ...(type === 'ean8' ? [] : expandUpcE(code)),
    ];
  }
  const digits =
    /^\d{12,14}$/.exec(code)?.[0] ??
    /^(?:\(01\)|01)(\d{14})/.exec(code)?.[1] ??
    /^https?:\/\/.+\/01\/(\d{14}|\d{12,13}|\d{8})(?:[/?#]|$)/.exec(code)?.[1];
  return digits ? checked(digits) : [];
}
