// Installs crypto.getRandomValues, which nanoid needs.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './App';
import {unavailableBilling} from './src/services/billing';
import {createHttpClient} from './src/services/httpClient';
import {createLiveConnection} from './src/services/liveConnection';
import {createNativeServices} from './src/services/native';
import {getReleaseApiUrl} from './src/services/native/buildSettings';
import {createSocketPush} from './src/services/socketPush';

const apiUrl = getReleaseApiUrl();
const nativeServices = createNativeServices();
const live = createLiveConnection(apiUrl);
const services = {
  ...nativeServices,
  http: createHttpClient(apiUrl),
  live,
  push: createSocketPush(live, nativeServices.secureStorage),
  billing: unavailableBilling,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
