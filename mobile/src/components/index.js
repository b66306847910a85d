export { useAction } from '../hooks/useAction.js';
export { useFormat } from '../hooks/useFormat.js';
export { useField, useSchemaForm } from '../hooks/useSchemaForm.js';
export { errorText, problemText } from '../i18n/problems.js';
export { choose, confirm, toast } from '../services/prompts.js';
export { Button, IconButton } from './Button';
export { Card, Hero, RowCard, Section } from './Card';
export { Chip, ChipRow } from './Chip';
export { CopyButton } from './CopyButton';
export { DialogName } from './DialogName';
export { DateInput } from './form/DateInput';
export { FieldError, FieldFrame, FieldRow } from './form/FieldFrame';
export {
  AmountField,
  DateField,
  PercentField,
  SegmentedField,
  SelectField,
  StepperField,
  SwitchField,
  TextField,
  useFramedField,
} from './form/fields';
export { Input, SearchBox } from './form/Input';
export { Select } from './form/Select';
export { Stepper } from './form/Stepper';
export { FormProblem, SubmitButton } from './form/SubmitButton';
export { Icon, IconChip } from './Icon';
export { Divider, Row, Stack } from './layout';
export { FactRow, ListRow } from './ListRow';
export { Notice } from './Notice';
export { OptionRow } from './OptionRow';
export { PickerSheet } from './PickerSheet';
export { Pill } from './Pill';
export { Screen, useBottomClearance } from './Screen';
export { Segmented } from './Segmented';
export { Sheet } from './Sheet';
export { EmptyState, ErrorState, LoadingState } from './states';
export { StatTile, TileGrid } from './StatTile';
export { Tappable } from './Tappable';
export { Text } from './Text';
