import type {PushKind} from '../../api/generated';
import type {IconName} from '../../components/Icon';
import type {ColorName} from '../../theme/colors';

interface PushKindDetails {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const PUSH_KIND_DETAILS: Record<PushKind, PushKindDetails> = {
  opening: {label: 'Opening', icon: 'storefront', color: 'success'},
  heads_up: {label: 'Heads-up', icon: 'calendar-star', color: 'warning'},
  digest: {
    label: 'Digest',
    icon: 'newspaper-variant',
    color: 'accentForeground',
  },
  test: {label: 'Test', icon: 'bell-ring', color: 'foregroundSecondary'},
};
