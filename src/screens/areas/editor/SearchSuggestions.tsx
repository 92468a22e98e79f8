import type {ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';

import type {AddressSearch} from '../../../../features/areas/useAddressSearch';
import {describeCode} from '../../../api/errors';
import type {GeocodeResult} from '../../../api/generated';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {InlineAction} from '../../../components/InlineAction';
import {Divider} from '../../../components/ListRow';
import {formatCoordinates} from '../../../components/map/coordinates';
import type {Coordinates} from '../../../components/map/types';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {FLOATING_SHADOW} from '../../../theme/shadows';
import {Attribution} from '../Attribution';

const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 px-3.5';

/** Returns `label` without the leading `shortLabel` that the row's title already shows. */
function getLabelRemainder({label, shortLabel}: GeocodeResult): string {
  const prefix = `${shortLabel}, `;
  if (label.startsWith(prefix)) {
    return label.slice(prefix.length);
  }
  return label === shortLabel ? '' : label;
}

interface OptionProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
}

function Option({icon, title, subtitle, onPress}: OptionProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW_CLASSES} py-2.5 active:bg-surface-raised`}>
      <Icon name={icon} color="accentForeground" />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="foregroundSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

interface StatusProps {
  icon: ReactNode;
  message: string;
  children?: ReactNode;
}

function Status({icon, message, children}: StatusProps) {
  return (
    <View role="status" aria-live="polite" className={ROW_CLASSES}>
      {icon}
      <Text variant="detail" className="flex-1 py-2.5">
        {message}
      </Text>
      {children}
    </View>
  );
}

interface Props {
  text: string;
  search: AddressSearch;
  /** The parsed `text`, if it is a pair of coordinates. */
  coordinates: Coordinates | null;
  onSelectResult(result: GeocodeResult): void;
  onSelectCoordinates(coordinates: Coordinates): void;
}

function Suggestions({text, search, coordinates, ...props}: Props) {
  if (coordinates) {
    return (
      <Option
        icon="crosshairs"
        title={`Move the pin to ${formatCoordinates(coordinates)}`}
        onPress={() => props.onSelectCoordinates(coordinates)}
      />
    );
  }
  if (search.status === 'searching') {
    return <Status icon={<Spinner />} message="Searching…" />;
  }
  if (search.status === 'requiresSubmit') {
    return (
      <Option
        icon="magnify"
        title={`Search for “${text.trim()}”`}
        onPress={search.submit}
      />
    );
  }
  if (search.status === 'unavailable') {
    return (
      <Status
        icon={<Icon name="cloud-off-outline" color="warning" />}
        message={describeCode('search_unavailable')}>
        <InlineAction label="Retry" color="warning" onPress={search.submit} />
      </Status>
    );
  }
  if (search.results.length === 0) {
    return (
      <Status
        icon={<Icon name="map-search-outline" color="foregroundSecondary" />}
        message="No matches. Add the city, or drag the pin."
      />
    );
  }
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        {search.results.map((result, index) => (
          <View key={index}>
            {index > 0 && <Divider />}
            <Option
              icon="map-marker-outline"
              title={result.shortLabel}
              subtitle={getLabelRemainder(result)}
              onPress={() => props.onSelectResult(result)}
            />
          </View>
        ))}
      </ScrollView>
      <Divider />
      <Attribution className="px-3.5 py-2" />
    </>
  );
}

/** The drop-down under the search field. */
export function SearchSuggestions(props: Props) {
  if (props.search.status === 'idle' && !props.coordinates) {
    return null;
  }
  return (
    <Card
      className="mb-3 mt-2 max-h-[380px] shrink overflow-hidden"
      style={FLOATING_SHADOW}>
      <Suggestions {...props} />
    </Card>
  );
}
