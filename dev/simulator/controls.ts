import { createStore, type StoreApi } from 'zustand';

import { parseDecimal } from '@/domain/numbers/parse';

export type ControlValue = string | number | boolean;

export interface Control<Value extends ControlValue = ControlValue> {
  label: string;
  initial: Value;
  /** The allowed values of a choice. A control without options is a number, text or switch. */
  options?: readonly Value[];
}

type Widen<Value> = Value extends boolean ? boolean : Value extends number ? number : string;

type ControlValues<Controls> = {
  [Key in keyof Controls]: Controls[Key] extends { options: readonly (infer Option)[] }
    ? Option
    : Controls[Key] extends { initial: infer Initial }
      ? Widen<Initial>
      : never;
};

export interface ControlGroup {
  title: string;
  controls: Record<string, Control>;
  store: StoreApi<Record<string, ControlValue>>;
}

export const controlGroups: ControlGroup[] = [];

/**
 * Declares a section of the simulator panel and returns the store of its values.
 * Each key is also a URL parameter, so keys are unique across groups.
 */
export const defineControls = <const Controls extends Record<string, Control>>(
  title: string,
  controls: Controls,
): StoreApi<ControlValues<Controls>> => {
  const store = createStore<Record<string, ControlValue>>(() =>
    Object.fromEntries(Object.entries(controls).map(([key, control]) => [key, control.initial])),
  );
  controlGroups.push({ title, controls, store });
  return store as unknown as StoreApi<ControlValues<Controls>>;
};

export const findControlGroup = (key: string): ControlGroup | undefined =>
  controlGroups.find((group) => key in group.controls);

export const setControls = (values: Record<string, ControlValue>): void => {
  for (const [key, value] of Object.entries(values)) {
    const group = findControlGroup(key);
    if (!group) throw new RangeError(`Unknown simulator control "${key}"`);
    group.store.setState({ [key]: value });
  }
};

export const resetControls = (): void => {
  for (const { store } of controlGroups) store.setState(store.getInitialState());
};

/** Converts URL text to the type of `control`. Throws a RangeError for a value that it rejects. */
export const parseControlValue = (key: string, control: Control, text: string): ControlValue => {
  const options = typeof control.initial === 'boolean' ? [true, false] : control.options;
  if (options) {
    const option = options.find((candidate) => String(candidate) === text);
    if (option !== undefined) return option;
    throw new RangeError(`${key} must be one of ${options.join(', ')}, received "${text}"`);
  }
  if (typeof control.initial === 'string') return text;
  const result = parseDecimal(text, '.');
  if (result.isValid) return result.value;
  throw new RangeError(`${key} must be a number, received "${text}"`);
};
