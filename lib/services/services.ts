import { createContext, use, type ComponentType } from "react";

import type { AudioDecoder } from "./audio-decoder";
import type { Billing } from "./billing";
import type { DateTimePickerProps } from "./date-time-picker";
import type { FilePicker } from "./file-picker";
import type { FileStore } from "./file-store";
import type { MediaListener, MediaPlayer, VideoPlayer } from "./media-player";
import type { Passkeys } from "./passkeys";
import type { ShareSheet } from "./share-sheet";
import type { SocketFactory } from "./socket-factory";
import type { TokenStore } from "./token-store";
import type { WebPageViewProps } from "./web-page-view";

/** Whatever needs a phone or an outside party. */
export type Adapters = {
  audioDecoder: AudioDecoder;
  billing: Billing;
  filePicker: FilePicker;
  fileStore: FileStore;
  passkeys: Passkeys;
  shareSheet: ShareSheet;
  socketFactory: SocketFactory;
  tokenStore: TokenStore;
  createAudioPlayer: (listener: MediaListener) => MediaPlayer;
  createVideoFilePlayer: (listener: MediaListener) => VideoPlayer;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebPageView: ComponentType<WebPageViewProps>;
};

/** An entry point supplies these to the root component. */
export type Services = Adapters & {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services)
    throw new Error("useServices requires a ServicesContext provider");
  return services;
}
