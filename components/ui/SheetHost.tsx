import { PortalProvider } from "@gorhom/portal";
import { atom, useAtom, useAtomValue } from "jotai";
import {
  createContext,
  use,
  useEffect,
  useId,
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
