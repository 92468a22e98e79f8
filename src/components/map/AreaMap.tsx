import {useEffect, useState} from 'react';

import {useServices} from '../../services/ServicesContext';
import {PlaceholderMap} from './PlaceholderMap';
import type {MapProps} from './types';

/** Shows the injected map, or the placeholder with no Maps key or no network. */
export function AreaMap(props: MapProps) {
  const {Map, network} = useServices();
  // Tiles need only the network, so the server's reachability does not count.
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.onChange(setIsConnected), [network]);

  return Map && isConnected ? (
    <Map {...props} />
  ) : (
    <PlaceholderMap {...props} />
  );
}
