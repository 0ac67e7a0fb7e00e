export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
export { RootNavigator as default } from "@/components/shell/RootNavigator";

/** Keeps the Library under a screen that a link opened, so that Back has a destination. */
export const unstable_settings = { anchor: "(tabs)" };
