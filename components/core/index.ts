export { type ButtonProps, Button } from './actions/Button';
export { ButtonGroup } from './actions/ButtonGroup';
export { IconButton } from './actions/IconButton';
export { Touchable } from './actions/Touchable';

export { Checkbox, CheckboxRow } from './choices/Checkbox';
export { ChipRow, ChoiceChips, MultiChoiceChips } from './choices/ChoiceChips';
export { FilterChip, ActiveFilterChip } from './choices/FilterChip';
export type { Option } from './choices/Option';
export { RadioGroup } from './choices/RadioGroup';
export { SegmentedControl } from './choices/SegmentedControl';
export { OptionSheet, type SelectFieldProps, SelectField } from './choices/SelectField';
export { SwitchRow } from './choices/SwitchRow';

export { getRecordKey } from './data/getRecordKey';
export { type PagedListProps, PagedList } from './data/PagedList';
export { QueryFallback, RefreshErrorBanner } from './data/QueryFallback';
export { QueryList } from './data/QueryList';
export { QueryView } from './data/QueryView';
export { VirtualList } from './data/VirtualList';
export { type ListHandle, SCAN_DRAW_DISTANCE } from './data/VirtualListProps';

export { Avatar } from './display/Avatar';
export { Badge } from './display/Badge';
export { Card } from './display/Card';
export { DetailRow } from './display/DetailRow';
export { Divider } from './display/Divider';
export { Icon } from './display/Icon';
export { IconBox } from './display/IconBox';
export { KeyCap } from './display/KeyCap';
export { LastUpdated } from './display/LastUpdated';
export { type ListRowProps, ListRow } from './display/ListRow';
export { Logo } from './display/Logo';
export { OutcomeRow } from './display/OutcomeRow';
export { Section } from './display/Section';
export { StatTile } from './display/StatTile';
export { StatusChip } from './display/StatusChip';
export { Text } from './display/Text';
export { type TimelineItem, Timeline } from './display/Timeline';

export { Banner } from './feedback/Banner';
export { ChunkPlaceholder } from './feedback/ChunkPlaceholder';
export { type EmptyStateProps, EmptyState } from './feedback/EmptyState';
export { NoMatchesState } from './feedback/NoMatchesState';
export { NoteBanner } from './feedback/NoteBanner';
export { NotFoundState } from './feedback/NotFoundState';
export { ProgressBar } from './feedback/ProgressBar';
export { ProgressSteps } from './feedback/ProgressSteps';
export { SegmentBar } from './feedback/SegmentBar';
export { SkeletonBlock, Skeleton } from './feedback/Skeleton';
export { ToastHost } from './feedback/Toast';

export { DateField } from './fields/DateField';
export { type FieldProps, Field } from './fields/Field';
export { PickerField } from './fields/PickerField';
export { type QuantityStepperProps, QuantityStepper } from './fields/QuantityStepper';
export { SearchBar } from './fields/SearchBar';
export { type TextFieldProps, TextField } from './fields/TextField';

export { FormSelectField, FormChoiceChips, FormRadioGroup, FormSwitchRow } from './forms/FormChoices';
export {
  FormTextField,
  FormMoneyField,
  FormNumberField,
  FormQuantityStepper,
  FormDateField,
  FormTimeField,
} from './forms/FormInputs';
export { FormSheet } from './forms/FormSheet';
export { type FormFieldProps, useFormField } from './forms/useFormField';

export { DragArea } from './gestures/DragArea';
export type { DragListener, DragPoint } from './gestures/DragAreaProps';
export { GestureRoot } from './gestures/GestureRoot';

export { ActionBar } from './layout/ActionBar';
export { Deferred } from './layout/Deferred';
export { Prerender } from './layout/Prerender';
export { type ScreenProps, Screen } from './layout/Screen';
export { type ScreenHeaderProps, ScreenHeader } from './layout/ScreenHeader';
export { SplitView } from './layout/SplitView';
export { Stack, Row } from './layout/Stack';
export { TileGrid } from './layout/TileGrid';

export { NavigationRail } from './navigation/NavigationRail';
export type { NavigationItem } from './navigation/NavigationTab';
export { RailButton } from './navigation/RailButton';
export { TabBar } from './navigation/TabBar';

export { type MenuAction, ActionMenu } from './overlays/ActionMenu';
export { ConfirmDialog } from './overlays/ConfirmDialog';
export { FilterSheet } from './overlays/FilterSheet';
export { Sheet } from './overlays/Sheet';
