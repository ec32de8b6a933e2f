import { create } from 'zustand';

/** The heights of what is piled on the window's lower edge, lowest first. Each part leaves room for the others. */
export const useFloor = create(() => ({ keyboard: 0, sheet: 0, toasts: 0 }));
