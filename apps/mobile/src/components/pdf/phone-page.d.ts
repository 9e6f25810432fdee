/** The WebView's whole page. metro.config.js builds it, and resolves this module to it. */
export declare const html: string;
