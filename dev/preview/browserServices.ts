import {appState} from '../../src/services/appState';
import type {Emitter} from '../../src/services/emitter';
import type {
  DeviceService,
  KeyValueStorage,
  NetworkService,
  PermissionService,
} from '../../src/services/types';
import type {ConditionStore, PermissionName} from '../conditions';
import type {PlatformServices} from '../devDevice';
import {deviceNumber} from './pageOptions';
import type {SystemLog} from './previewDevice';
import {dismissBanner, showBanner, showPrompt} from './system/systemUiStore';
import {TimePicker} from './system/TimePicker';

/** A point on Linienstraße, inside the demo set's Home area. */
const POSITION = {lat: 52.5283, lon: 13.3989};

const PERMISSION_PROMPTS = {
  notifications: {
    title: '“Awning” would like to send you notifications',
    message: 'Notifications may include alerts, sounds and icon badges.',
  },
  location: {
    title: 'Allow “Awning” to use your location?',
    message: 'The preview reports a fixed position in Berlin.',
  },
};

export function createBrowserStorage(name: string): KeyValueStorage {
  const prefix = `device${deviceNumber}/${name}/`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

/** The conditions hold the user's answer, so the permission itself is always undetermined. */
function createPermission(
  name: PermissionName,
  conditions: ConditionStore,
): PermissionService {
  return {
    getPermission: async () => 'undetermined',
    async requestPermission() {
      const isAllowed = await showPrompt({
        ...PERMISSION_PROMPTS[name],
        declineLabel: "Don't allow",
        acceptLabel: 'Allow',
      });
      const status = isAllowed ? 'granted' : 'blocked';
      await conditions.setPermissions({[name]: status});
      return status;
    },
  };
}

async function showSettingsPrompt(conditions: ConditionStore) {
  const isAllowed = await showPrompt({
    title: 'System settings',
    message: 'Allow “Awning” to send notifications and use your location?',
    declineLabel: 'Back to Awning',
    acceptLabel: 'Allow',
  });
  if (isAllowed) {
    await conditions.setPermissions({
      notifications: 'granted',
      location: 'granted',
    });
  }
}

const network: NetworkService = {
  onChange(handler) {
    // The dev server is on the loopback interface, which is always up.
    handler(true);
    return () => {};
  },
};

const getDateTimeOptions = () =>
  new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();

const device: DeviceService = {
  platform: 'ios',
  label: deviceNumber === 1 ? 'iPhone' : `iPhone ${deviceNumber}`,
  getLocale: () => navigator.language,
  getTimeZone: () => getDateTimeOptions().timeZone,
  uses24HourClock: () => !getDateTimeOptions().hour12,
};

interface BrowserServiceOptions {
  conditions: ConditionStore;
  log: SystemLog;
  linkPresses: Emitter<string>;
  initialLink: string | null;
}

/** The preview's stand-ins for the native adapters. */
export function createBrowserServices({
  conditions,
  log,
  linkPresses,
  initialLink,
}: BrowserServiceOptions): PlatformServices {
  return {
    storage: createBrowserStorage('storage'),
    secureStorage: createBrowserStorage('keychain'),
    network,
    appState,
    device,
    clock: {now: Date.now},
    notifications: {
      ...createPermission('notifications', conditions),
      async show({id, title, body, link}) {
        if (conditions.get().permissions.notifications === 'granted') {
          const onPress = () => linkPresses.emit(link);
          showBanner({id, source: 'Awning', title, body, href: link, onPress});
        }
      },
      cancel: async id => dismissBanner(id),
      onPress: linkPresses.subscribe,
      getInitialLink: async () => initialLink,
    },
    location: {
      ...createPermission('location', conditions),
      async getPosition() {
        if (conditions.get().permissions.location !== 'granted') {
          throw new Error('getPosition requires the location permission');
        }
        return POSITION;
      },
    },
    clipboard: {
      copyText(text) {
        log.copiedTexts.push(text);
        navigator.clipboard.writeText(text).catch(console.warn);
      },
    },
    share: {
      async shareText(body) {
        log.sharedTexts.push(body);
        const title = 'A phone opens the share sheet';
        showBanner({id: 'share', source: 'Preview', title, body});
      },
    },
    links: {
      async openUrl(url) {
        log.openedUrls.push(url);
        const title = 'A phone opens this in another app';
        showBanner({id: 'url', source: 'Preview', title, body: url, href: url});
      },
      async openSettings() {
        // The phone's call resolves when the settings open, not when the user returns.
        showSettingsPrompt(conditions);
      },
    },
    Map: null,
    TimePicker,
  };
}
