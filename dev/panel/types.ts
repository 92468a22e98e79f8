import type {Conditions} from '../conditions';
import type {DevDevice} from '../devDevice';
import type {DevStatus} from '../devServerClient';

export interface SectionProps {
  device: DevDevice;
  conditions: Conditions;
  status: DevStatus;
}
