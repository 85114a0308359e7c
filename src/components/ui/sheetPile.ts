import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

export interface OpenSheet {
  key: number;
  content: ReactNode;
  isClosing: boolean;
}

export type SheetPile = ReturnType<typeof createSheetPile>;

/** The sheets on screen, from the lowest to the top one. */
export function createSheetPile() {
  const state = createStore<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));
  const all = () => state.getState().sheets;
  let lastKey = 0;

  return {
    state,
    topKey: () =>
      all()
        .filter(sheet => !sheet.isClosing)
        .at(-1)?.key,
    open(content: ReactNode) {
      Keyboard.dismiss();
      lastKey += 1;
      state.setState({ sheets: [...all(), { key: lastKey, content, isClosing: false }] });
    },
    close(key: number) {
      Keyboard.dismiss();
      state.setState({
        sheets: all().map(sheet => (sheet.key === key ? { ...sheet, isClosing: true } : sheet)),
      });
    },
    remove(key: number) {
      state.setState({ sheets: all().filter(sheet => sheet.key !== key) });
    },
  };
}
