import TcpSocket from 'react-native-tcp-socket';

import { tcpPrinter } from './tcp-printer';

import type { Printer, PrinterSettings } from './printer';

/** What a user of this platform should know on the Printers screen. */
export const PRINTING_NOTE =
  'Works with ESC/POS printers on the same network. Support depends on the device and the model.';

export const printerFor = (settings: PrinterSettings): Printer =>
  tcpPrinter(TcpSocket.createConnection, settings);
