import type { AxiosRequestConfig } from "axios";
import type { DeviceStore } from "./storage/device-store";

/** One small secret: the session. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
}

/** The pictures on the device: those that wait for their upload, and those that were downloaded. */
export interface PhotoFiles {
  /** Adds the file to the form as its `photo` field. */
  attach(form: FormData, name: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Copies a waiting file among the downloads. */
  copyToDownloads(name: string, downloadName: string): Promise<void>;
  removeDownloads(isUnwanted: (name: string) => boolean): Promise<void>;
}

/** What the client needs of the device that it runs on. */
export interface Platform {
  /** Without `/api`. */
  serverUrl: string;
  store: DeviceStore;
  secret: SecretStore;
  photoFiles: PhotoFiles;
  /** A random UUID. */
  newId(): string;
  /** Calls back when the network changes or the app comes to the front. Returns how to stop. */
  onWake(listener: () => void): () => void;
  /** In place of the device's own network. */
  adapter?: AxiosRequestConfig["adapter"];
  openSocket?: (url: string) => WebSocket;
}
