import type { AudioOutput } from './AudioOutput';
import type { Billing, EntitlementServer } from './Billing';
import type { Camera } from './Camera';
import type { Connectivity } from './Connectivity';
import type { DatabaseDriver } from './DatabaseDriver';
import type { Downloader } from './Downloader';
import type { ExternalCamera } from './ExternalCamera';
import type { FileSystem } from './FileSystem';
import type { Gallery } from './Gallery';
import type { ImageCodec } from './ImageCodec';
import type { ModelRunner } from './ModelRunner';
import type { Microphone } from './Microphone';
import type { MusicCatalog } from './MusicCatalog';
import type { PickedFile } from './PickedFile';
import type { RawDecoder } from './RawDecoder';
import type { ScreenLock } from './ScreenLock';
import type { SecretStore } from './SecretStore';
import type { VideoCodec } from './VideoCodec';

export interface DocumentPicker {
  /** Opens the system's file picker. Returns no files if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

export interface ShareSheet {
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface WebBrowser {
  /** Shows an http or https address without leaving the app. */
  openUrl(url: string): Promise<void>;
}

export interface AppLinks {
  /** Returns the address with which a widget, a tile or a link launched the app. */
  getLaunchUrl(): Promise<string | null>;
}

export interface Keyguard {
  /** Asks the user to unlock the phone, and resolves with whether it is unlocked. */
  requestUnlock(): Promise<boolean>;
}

export interface Haptics {
  /** Marks a neutral value, a limit or a dial stop. */
  playTick: () => void;
}

/** A long-lived JavaScript runtime on its own thread, with its own GPU context. */
export interface BackgroundRuntime {
  runWorklet<Args extends unknown[], Result>(worklet: (...args: Args) => Result, ...args: Args): Promise<Result>;
}

export interface Localization {
  /** Returns ISO 639-1 codes, from the most to the least preferred. */
  getPreferredLanguages(): string[];
}

/** The publisher's addresses, from app.json. `server` has no trailing slash, and an empty page address hides its link. */
export type PublisherUrls = Record<'server' | 'terms' | 'privacy', string>;

/** Everything that the app needs from the phone. An entry point passes it to `createApp`. */
export interface Services {
  appLinks: AppLinks;
  audioOutput: AudioOutput;
  backgroundRuntime: BackgroundRuntime;
  camera: Camera;
  connectivity: Connectivity;
  createBilling: (server: EntitlementServer) => Billing;
  databaseDriver: DatabaseDriver;
  documentPicker: DocumentPicker;
  downloader: Downloader;
  externalCamera: ExternalCamera;
  fileSystem: FileSystem;
  gallery: Gallery;
  haptics: Haptics;
  imageCodec: ImageCodec;
  keyguard: Keyguard;
  localization: Localization;
  modelRunner: ModelRunner;
  microphone: Microphone;
  /** By default the server's catalog. */
  musicCatalog?: MusicCatalog;
  rawDecoder: RawDecoder;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  urls: PublisherUrls;
  screenLock: ScreenLock;
  videoCodec: VideoCodec;
  webBrowser: WebBrowser;
}
