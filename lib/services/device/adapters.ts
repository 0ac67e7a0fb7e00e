import type { Adapters } from "@/lib/services/services";

import { deviceAudioDecoder } from "./audio-decoder";
import { createDeviceAudioPlayer } from "./audio-player";
import { deviceBilling } from "./billing";
import { DeviceDateTimePicker } from "./date-time-picker";
import { deviceFilePicker } from "./file-picker";
import { deviceFileStore } from "./file-store";
import { devicePasskeys } from "./passkeys";
import { deviceShareSheet } from "./share-sheet";
import { deviceSocketFactory } from "./socket-factory";
import { createDeviceTokenStore } from "./token-store";
import { createDeviceVideoFilePlayer } from "./video-file-player";
import { DeviceWebPageView } from "./web-page-view";

export const deviceAdapters: Adapters = {
  audioDecoder: deviceAudioDecoder,
  billing: deviceBilling,
  filePicker: deviceFilePicker,
  fileStore: deviceFileStore,
  passkeys: devicePasskeys,
  shareSheet: deviceShareSheet,
  socketFactory: deviceSocketFactory,
  tokenStore: createDeviceTokenStore(),
  createAudioPlayer: createDeviceAudioPlayer,
  createVideoFilePlayer: createDeviceVideoFilePlayer,
  DateTimePicker: DeviceDateTimePicker,
  WebPageView: DeviceWebPageView,
};
