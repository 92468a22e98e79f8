import type {DevDevice} from '../devDevice';

/** What the app handed to the simulated operating system, oldest first. */
export interface SystemLog {
  copiedTexts: string[];
  sharedTexts: string[];
  openedUrls: string[];
}

/** The handle through which the workbench and the Playwright tests control the phone. */
export interface PreviewDevice extends DevDevice {
  log: SystemLog;
  /** Delivers `link` as the press of a notification does. */
  openLink(link: string): void;
}

declare global {
  interface Window {
    awningDevice?: PreviewDevice;
  }
  interface WindowEventMap {
    awningdevicestart: CustomEvent<PreviewDevice>;
  }
}

export function publishDevice(device: PreviewDevice): void {
  window.awningDevice = device;
  window.parent.dispatchEvent(
    new CustomEvent('awningdevicestart', {detail: device}),
  );
}
