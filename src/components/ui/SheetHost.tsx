import { createContext, useCallback, useMemo, useRef, useState } from 'react';
import type { ReactNode, RefObject } from 'react';
import type { Text } from 'react-native';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { InFrontContext } from './inFront';
import { createSheetPile, type OpenSheet, type SheetPile } from './sheetPile';
import { Stack } from './Stack';

interface SheetControls {
  isClosing: boolean;
  isOnTop: boolean;
  /** For the sheet's heading, where a screen reader starts. */
  titleRef: RefObject<Text | null>;
  close(): void;
  /** Called once the sheet has slid away. */
  remove(): void;
}

const OpenSheetContext = createContext<((sheet: ReactNode) => void) | null>(null);
const SheetControlsContext = createContext<SheetControls | null>(null);

/** `openSheet(<LogSheet date={day} />)` shows a component that renders a `Sheet`. */
export const useOpenSheet = () => useRequiredContext(OpenSheetContext);

/** The controls of the sheet that the calling component is in. */
export const useSheet = () => useRequiredContext(SheetControlsContext);

/**
 * Draws sheets over its children. They are plain views, not native modals, so that they share the
 * app's insets and keyboard handling, and toasts and the app lock can cover them.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [pile] = useState(createSheetPile);
  const { sheets } = useStore(pile.state);
  const isInFront = useCallback(() => pile.topKey() === undefined, [pile]);
  const isCovered = !useStore(pile.state, isInFront);

  return (
    <OpenSheetContext value={pile.open}>
      <Stack fill aria-hidden={isCovered} collapsable={false}>
        <InFrontContext value={isInFront}>{children}</InFrontContext>
      </Stack>
      {sheets.map(sheet => (
        <Layer key={sheet.key} sheet={sheet} pile={pile} />
      ))}
    </OpenSheetContext>
  );
}

function Layer({ sheet, pile }: { sheet: OpenSheet; pile: SheetPile }) {
  const { key, content, isClosing } = sheet;
  const titleRef = useRef<Text>(null);
  const isInFront = useCallback(() => pile.topKey() === key, [pile, key]);
  const isOnTop = useStore(pile.state, isInFront);
  const controls = useMemo(
    () => ({
      isClosing,
      isOnTop,
      titleRef,
      close: () => pile.close(key),
      remove: () => pile.remove(key),
    }),
    [pile, key, isClosing, isOnTop],
  );

  return (
    <SheetControlsContext value={controls}>
      <InFrontContext value={isInFront}>{content}</InFrontContext>
    </SheetControlsContext>
  );
}
