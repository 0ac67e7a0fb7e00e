import { requireNativeModule } from "expo";
import { Platform } from "react-native";

type BackupExclusionModule = { excludeFromBackup(uri: string): void };

/** Keeps a directory and its content out of iCloud backup. Android backs up nothing: see `allowBackup` in app.config.js. */
export function excludeFromBackup(directoryUri: string): void {
  if (Platform.OS !== "ios") return;
  requireNativeModule<BackupExclusionModule>(
    "BackupExclusion",
  ).excludeFromBackup(directoryUri);
}
