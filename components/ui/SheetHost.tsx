import { PortalProvider, usePortal } from "@gorhom/portal";
import { atom, useAtom, useAtomValue } from "jotai";
import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";

/** The atom that lists a host's open sheets, the front one last. */
const SheetIdsContext = createContext(atom<string[]>([]));

/**
 * Sheets render in the nearest host and see the contexts above that host only. The root has
 * one; a screen whose sheets need its own context adds another inside its provider.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetIdsAtom] = useState(() => atom<string[]>([]));
  const hasOpenSheet = useAtomValue(sheetIdsAtom).length > 0;
  return (
    <SheetIdsContext value={sheetIdsAtom}>
      <PortalProvider>
        <View
          aria-hidden={hasOpenSheet}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetIdsContext>
  );
}

/**
 * Renders its children in the nearest host. The library's own Portal forwards them in a passive
 * effect, so a quick Enter after typing could reach a handler that still holds the old text.
 */
export function SheetPortal({ children }: { children: ReactNode }): ReactNode {
  const name = useId();
  const { addPortal, removePortal } = usePortal();
  useLayoutEffect(() => addPortal(name, children), [addPortal, name, children]);
  useLayoutEffect(() => () => removePortal(name), [removePortal, name]);
  return null;
}

/** Registers a sheet with its host, which hides all but the front one from screen readers. */
export function useIsFrontSheet(): boolean {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = useAtom(use(SheetIdsContext));
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds.at(-1) === sheetId;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
