import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DURATIONS_MS } from '../../theme/metrics';
import { commitFocusedField } from '../fields/focusedField';
import {
  type FocusTarget,
  getLastPressedControl,
  moveScreenReaderFocus,
} from '../shared/screenReaderFocus';

interface ActiveSheet {
  key: number;
  element: ReactElement;
  opener: FocusTarget;
  isClosing: boolean;
  onClosed?(): void;
}

interface SheetControls {
  isClosing: boolean;
  /** Navigation belongs in `onClosed`, which runs once the sheet is gone. */
  closeSheet(onClosed?: () => void): void;
}

const OpenSheetContext = createContext<(element: ReactElement) => void>(() => {});
const SheetControlsContext = createContext<SheetControls>({ isClosing: false, closeSheet() {} });

/** Returns a function that shows an element which renders a `Sheet`, in place of any open one. */
export function useOpenSheet() {
  return useContext(OpenSheetContext);
}

/** For use inside a sheet. */
export function useSheetControls(): SheetControls {
  return useContext(SheetControlsContext);
}

/** Shows one sheet at a time above `children`. Each opening mounts a new instance. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<ActiveSheet | null>(null);
  const openingCount = useRef(0);

  const openSheet = useCallback((element: ReactElement) => {
    commitFocusedField();
    openingCount.current += 1;
    const key = openingCount.current;
    const pressedControl = getLastPressedControl();
    setSheet((previous) => ({
      key,
      element,
      opener: previous?.opener ?? pressedControl,
      isClosing: false,
    }));
  }, []);

  function closeSheet(onClosed?: () => void) {
    Keyboard.dismiss();
    // The key check keeps a late result of a dismissed sheet from closing its successor.
    setSheet((current) =>
      current && current.key === sheet?.key && !current.isClosing
        ? { ...current, isClosing: true, onClosed }
        : current,
    );
  }

  // A timer ends the closing, so that an interrupted animation cannot leave the app covered.
  useEffect(() => {
    if (!sheet?.isClosing) return;
    const timer = setTimeout(() => {
      setSheet(null);
      sheet.onClosed?.();
    }, DURATIONS_MS.sheet);
    return () => clearTimeout(timer);
  }, [sheet]);

  const opener = sheet?.opener;
  useEffect(() => {
    if (opener) return () => moveScreenReaderFocus(opener);
  }, [opener]);

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={sheet !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheet && (
        <View
          key={sheet.key}
          collapsable={false}
          style={[StyleSheet.absoluteFill, sheet.isClosing && styles.closing]}
        >
          <SheetControlsContext value={{ isClosing: sheet.isClosing, closeSheet }}>
            {sheet.element}
          </SheetControlsContext>
        </View>
      )}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // Blocks touches, so that a double tap cannot repeat the action.
  closing: { pointerEvents: 'box-only' },
});
