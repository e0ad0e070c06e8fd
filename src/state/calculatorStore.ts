import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createDefaultInputs, DEFAULT_LUMP_SUM, DEFAULT_TARGET } from '../lib/defaults';
import { AMOUNT_KINDS, type AmountKind } from '../lib/limits';
import type { PlanInputs, PlanMode, Preferences } from '../types/models';

export type NumericInputName = Exclude<keyof PlanInputs, 'mode' | 'inflationOn'>;

export interface CalculatorSnapshot {
  /** Changes on every slider move and keystroke. */
  inputs: PlanInputs;
  /** `inputs` as of the last slider release or field commit. */
  settledInputs: PlanInputs;
  /** The amounts of the modes that are not selected. */
  inactiveAmounts: Record<AmountKind, number>;
  openPlanId: string | null;
  isTouched: boolean;
}

interface CalculatorState extends CalculatorSnapshot {
  isDragging: boolean;
  startDrag(): void;
  editInput(name: NumericInputName, value: number): void;
  /** Ends the user's edit. This is the only action that can cause a celebration. */
  settleEdit(): void;
  selectMode(mode: PlanMode): void;
  /** Sets every input at once, and keeps the open plan unless `openPlanId` is given. */
  replaceInputs(inputs: PlanInputs, openPlanId?: string | null): void;
  closePlan(): void;
  restoreSnapshot(snapshot: CalculatorSnapshot): void;
  resetInputs(preferences: Preferences): void;
  /** Follows changed default inputs, unless the user has touched the calculator. */
  applyDefaults(preferences: Preferences): void;
}

function createDefaultSnapshot(preferences: Preferences): CalculatorSnapshot {
  const inputs = createDefaultInputs(preferences);
  return {
    inputs,
    settledInputs: inputs,
    inactiveAmounts: {
      monthlyAmount: inputs.amount,
      lumpSum: DEFAULT_LUMP_SUM,
      target: DEFAULT_TARGET,
    },
    openPlanId: null,
    isTouched: false,
  };
}

export function createCalculatorStore(
  preferences: Preferences,
  onEditSettled: (previousInputs: PlanInputs, nextInputs: PlanInputs) => void,
) {
  return createStore<CalculatorState>((set, get) => {
    function getAllAmounts(): Record<AmountKind, number> {
      const { inputs, inactiveAmounts } = get();
      return { ...inactiveAmounts, [AMOUNT_KINDS[inputs.mode]]: inputs.amount };
    }

    return {
      ...createDefaultSnapshot(preferences),
      isDragging: false,

      startDrag: () => set({ isDragging: true }),

      editInput(name, value) {
        const { inputs } = get();
        if (inputs[name] !== value) set({ inputs: { ...inputs, [name]: value }, isTouched: true });
      },

      settleEdit() {
        const { settledInputs, inputs } = get();
        set({ settledInputs: inputs, isDragging: false });
        onEditSettled(settledInputs, inputs);
      },

      selectMode(mode) {
        get().replaceInputs({ ...get().inputs, mode, amount: getAllAmounts()[AMOUNT_KINDS[mode]] });
      },

      replaceInputs(inputs, openPlanId = get().openPlanId) {
        const inactiveAmounts = getAllAmounts();
        set({ inputs, settledInputs: inputs, inactiveAmounts, openPlanId, isTouched: true });
      },

      closePlan: () => set({ openPlanId: null }),

      restoreSnapshot: (snapshot) => set(snapshot),

      resetInputs: (nextPreferences) => set(createDefaultSnapshot(nextPreferences)),

      applyDefaults(nextPreferences) {
        const { isTouched, inputs, resetInputs } = get();
        if (isTouched || shallow(inputs, createDefaultInputs(nextPreferences))) return;
        resetInputs(nextPreferences);
      },
    };
  });
}
