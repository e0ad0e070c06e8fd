import type { ComponentType } from 'react';
import type { Repository } from '../storage/repository';
import type { AdBanner } from './adBanner';
import type { Assistant } from './assistant';
import type { Billing } from './billing';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { FlagStorage } from './flagStorage';
import type { TrackingPrompt } from './trackingPrompt';

/** Everything that the app needs from outside. An entry point passes it to `App`. */
export interface Services {
  repository: Repository;
  flags: FlagStorage;
  adBanner: AdBanner;
  trackingPrompt: TrackingPrompt;
  billing: Billing;
  assistant: Assistant;
  files: Files;
  DatePicker: ComponentType<DatePickerProps>;
  createId(): string;
}
