export const readSecret = (name: string): string => localStorage.getItem(`secret.${name}`) ?? '';
export const saveSecret = (name: string, value: string): void =>
  localStorage.setItem(`secret.${name}`, value);
