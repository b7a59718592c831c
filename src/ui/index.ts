// First: every style sheet needs the themes.
import './theme/configure';

export { asSentence } from './basics/asSentence';
export { Icon, type Glyph } from './basics/Icon';
export { Meter } from './basics/Meter';
export { MovingPaths } from './basics/MovingPaths';
export { NATIVE_DRIVER, PlainAnimated, PlainSheet, PlainText, PlainView } from './basics/PlainView';
export { Tag } from './basics/Tag';
export { Text } from './basics/Text';
export { useChanging } from './basics/useChanging';
export { useLatest } from './basics/useLatest';
export { Button, IconButton } from './controls/Button';
export { Checklist } from './controls/Checklist';
export { Choice, type ChoiceOption } from './controls/Choice';
export { InstantButton } from './controls/InstantButton';
export { Segments } from './controls/Segments';
export { Slider } from './controls/slider/Slider';
export { valueAfterKey } from './controls/slider/sliderScale';
export { useSpokenValue } from './controls/slider/useSpokenValue';
export { Checkbox, Switch } from './controls/Toggle';
export { Tool } from './controls/Tool';
export { Touchable } from './controls/Touchable';
export { useHotKey } from './controls/useHotKey';
export { Field, FieldError } from './fields/Field';
export { NumberField } from './fields/NumberField';
export { NumberInput } from './fields/NumberInput';
export { ambiguityOf, readNumber } from './fields/readNumber';
export { SubmitContext, TextField, type TextFieldProps } from './fields/TextField';
export { Banner } from './layout/Banner';
export { Dock } from './layout/Dock';
export { EmptyState } from './layout/EmptyState';
export { Fold } from './layout/Fold';
export { Frame } from './layout/Frame';
export { Gradually } from './layout/Gradually';
export { InSlices } from './layout/InSlices';
export { ListRow } from './layout/ListRow';
export { Screen, type ScreenProps } from './layout/Screen';
export { Scroller, useReveal } from './layout/Scroller';
export { Section } from './layout/Section';
export { Skippable } from './layout/Skippable';
export { Column, Divided, Divider, Row } from './layout/Stack';
export { useBrowserBack } from './layout/useBrowserBack';
export { ShownContext, useIsShown } from './layout/useIsShown';
export { useKeyboardOpen } from './layout/useKeyboardOpen';
export { useReturnFocus } from './layout/useReturnFocus';
export { useSize, type Size } from './layout/useSize';
export { ChoiceDialog, ConfirmDialog } from './overlays/questions';
export { Dialog, type DialogProps } from './overlays/Dialog';
export { useDialogOpen } from './overlays/DialogHost';
export { AppNoticesContext, Banners, NoticeArea } from './overlays/NoticeArea';
export { Pinned } from './overlays/NoticeStack';
export { report, showError, showToast } from './overlays/toast';
export type { ColorName, Theme } from './theme/themes';
export {
  useBreakpoint,
  useHasFewLines,
  useHasKeys,
  useIsCramped,
  useIsOnSide,
  useIsShort,
  useMaxFontScale,
  useSideBySide,
} from './theme/useBreakpoint';
export { useTheme } from './theme/useTheme';
export { useCover } from './touch/doubleTaps';
export { FingerArea } from './touch/FingerArea';
export type { FingerListener, Point } from './touch/followFinger';
export type { Grip, PanZoomListener } from './touch/followFingers';
export { PanZoomArea } from './touch/PanZoomArea';
export { cancelTouches, endDrags, watchForCancel } from './touch/touches';
