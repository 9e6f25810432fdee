import { create } from 'zustand';

/** False from when our API fails to answer, or the network goes, until it answers again. */
export const useOnline = create<boolean>(() => true);

export const setOnline = (online: boolean): void => useOnline.setState(online, true);
