import { atom } from "jotai";

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Set it to show a toast; the host clears it. */
export const toastAtom = atom<Toast | null>(null);
