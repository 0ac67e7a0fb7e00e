import { createStore } from "jotai";

import { toastAtom } from "@/lib/ui/toast";

import { mmkv } from "./mmkv";
import { writeRecord } from "./records";
import { reportWriteErrors } from "./report-write-errors";

function installHandler() {
  const store = createStore();
  const handleCrash = jest.fn();
  ErrorUtils.setGlobalHandler(handleCrash);
  reportWriteErrors(store);
  return { store, handleCrash };
}

test("shows an unhandled failed save as a toast", () => {
  const { store } = installHandler();
  jest.spyOn(mmkv, "set").mockImplementationOnce(() => {
    throw new Error("disk full");
  });
  ErrorUtils.applyWithGuard(() => writeRecord("volume", 1));
  expect(store.get(toastAtom).message).toMatch("couldn’t be saved");
});

test("passes any other error to the previous handler", () => {
  const { handleCrash } = installHandler();
  const error = new Error("other");
  ErrorUtils.reportFatalError(error);
  expect(handleCrash).toHaveBeenCalledWith(error, true);
});
