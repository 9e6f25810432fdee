export const readSecret = (name: string): string => localStorage.getItem(`secret.${name}`) ?? '';
export const saveSecret = (name: string, value: string): void =>
  localStorage.setItem(`secret.${name}`, value);

/** A browser's stores have no key to lose, and it removes a damaged database by itself. */
export const wasSetAside = (): boolean => false;
export const forgetSetAside = (): void => undefined;
