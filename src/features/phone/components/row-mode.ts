import type { PhoneEntry } from '../phone-entries';

/** `control`: the row acts. `pick`: it is a checkbox that adds. `both`: it acts, and has a button that adds. */
export type RowMode = 'control' | 'pick' | 'both';

export type EntryRowProps = { entry: PhoneEntry; mode: RowMode; showRoom: boolean };
