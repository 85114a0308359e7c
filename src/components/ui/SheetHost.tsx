import { createContext, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Stack } from './Stack';

interface OpenSheet {
  key: number;
  content: ReactNode;
  isClosing: boolean;
}

interface SheetControls {
  isClosing: boolean;
  isOnTop: boolean;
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
  const [sheets, setSheets] = useState<OpenSheet[]>([]);
  const lastKey = useRef(0);
  const top = sheets.filter(sheet => !sheet.isClosing).at(-1);

  const open = useCallback((content: ReactNode) => {
    Keyboard.dismiss();
    lastKey.current += 1;
    const sheet = { key: lastKey.current, content, isClosing: false };
    setSheets(all => [...all, sheet]);
  }, []);

  const layers = useMemo(
    () =>
      sheets.map(({ key, content, isClosing }) => {
        const controls: SheetControls = {
          isClosing,
          isOnTop: key === top?.key,
          close() {
            Keyboard.dismiss();
            setSheets(all =>
              all.map(sheet => (sheet.key === key ? { ...sheet, isClosing: true } : sheet)),
            );
          },
          remove: () => setSheets(all => all.filter(sheet => sheet.key !== key)),
        };
        return (
          <SheetControlsContext key={key} value={controls}>
            {content}
          </SheetControlsContext>
        );
      }),
    [sheets, top],
  );

  return (
    <OpenSheetContext value={open}>
      <Stack fill aria-hidden={top !== undefined} collapsable={false}>
        {children}
      </Stack>
      {layers}
    </OpenSheetContext>
  );
}
