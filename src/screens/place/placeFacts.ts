import type {IconName} from '../../components/Icon';
import {capitalize} from '../../utils/text';
import {parsePhone, parseWebsite, type Link} from './placeLinks';

type Tags = Record<string, string>;

export interface PlaceFact {
  icon: IconName;
  text: string;
  url?: string;
}

const DAY_NAMES: Record<string, string> = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'Holidays',
};
const DAY_PATTERN = new RegExp(
  `\\b(${Object.keys(DAY_NAMES).join('|')})\\b`,
  'g',
);

const WHEELCHAIR_TEXTS = new Map([
  ['yes', 'Wheelchair accessible'],
  ['designated', 'Wheelchair accessible'],
  ['limited', 'Partly wheelchair accessible'],
  ['no', 'Not wheelchair accessible'],
]);

/** Returns the `;`-separated values of `keys`, in the order of `keys`. */
function getTagValues(tags: Tags, ...keys: string[]): string[] {
  return keys
    .flatMap(key => tags[key]?.split(';') ?? [])
    .map(value => value.trim())
    .filter(Boolean);
}

/** Sets one rule per line and spells out the days. The rules are not evaluated. */
function formatOpeningHours(tags: Tags): string {
  return getTagValues(tags, 'opening_hours')
    .join('\n')
    .replace(DAY_PATTERN, day => DAY_NAMES[day])
    .replace(/\boff\b/g, 'closed')
    .replace(/,(?=\S)/g, ', ')
    .replaceAll('-', '–');
}

function formatCuisine(tags: Tags): string {
  return getTagValues(tags, 'cuisine')
    .map(value => capitalize(value.replaceAll('_', ' ')))
    .join(', ');
}

function formatOutdoorSeating(tags: Tags): string | undefined {
  const [value] = getTagValues(tags, 'outdoor_seating');
  // Other values name the kind of seating, such as "terrace".
  return value && (value === 'no' ? 'No outdoor seating' : 'Outdoor seating');
}

function findLink(values: string[], parse: (value: string) => Link | null) {
  const link = values.map(parse).find(Boolean);
  return {text: link?.label, url: link?.url};
}

/** Returns what the tags tell a visitor, in display order. */
export function getPlaceFacts(tags: Tags): PlaceFact[] {
  const websites = getTagValues(tags, 'website', 'contact:website');
  const phones = getTagValues(tags, 'phone', 'contact:phone', 'contact:mobile');
  const facts: Partial<PlaceFact>[] = [
    {icon: 'clock-outline', text: formatOpeningHours(tags)},
    {icon: 'silverware-variant', text: formatCuisine(tags)},
    {icon: 'web', ...findLink(websites, parseWebsite)},
    {icon: 'phone-outline', ...findLink(phones, parsePhone)},
    {icon: 'table-chair', text: formatOutdoorSeating(tags)},
    {
      icon: 'wheelchair-accessibility',
      text: WHEELCHAIR_TEXTS.get(tags.wheelchair),
    },
  ];
  return facts.filter((fact): fact is PlaceFact => Boolean(fact.text));
}
