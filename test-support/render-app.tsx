import "@/lib/i18n/i18n";

import { render } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { SheetHost } from "@/components/ui/SheetHost";
import { ServicesContext } from "@/lib/services/services";

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` inside the app's providers, in English, with a store of its own. */
export function renderInApp(
  element,
  { services = {}, store = createStore() } = {},
) {
  function Providers({ children }) {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
            <SheetHost>{children}</SheetHost>
          </SafeAreaProvider>
        </ServicesContext>
      </Provider>
    );
  }
  return { store, ...render(element, { wrapper: Providers }) };
}
