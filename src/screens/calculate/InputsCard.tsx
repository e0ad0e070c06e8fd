import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { commitFocusedField } from '../../components/fields/focusedField';
import { NumberField, NumberInput } from '../../components/fields/NumberField';
import { StepSlider } from '../../components/fields/StepSlider';
import { AppText } from '../../components/shared/AppText';
import { Card, Divider } from '../../components/shared/Card';
import { SwitchRow } from '../../components/shared/SwitchRow';
import { formatQuantity } from '../../lib/format/quantities';
import { AMOUNT_KINDS, INPUT_LIMITS } from '../../lib/limits';
import { SLIDER_STEPS, type SliderKind } from '../../lib/sliderSteps';
import { useCalculator, useStores } from '../../state/AppContext';
import type { NumericInputName } from '../../state/calculatorStore';
import { SPACING } from '../../theme/metrics';

const INPUTS = {
  monthlyAmount: { name: 'amount', label: 'Monthly amount' },
  lumpSum: { name: 'amount', label: 'Lump sum' },
  target: { name: 'amount', label: 'Target' },
  stepUpPct: { name: 'stepUpPct', label: 'Yearly step-up' },
  returnPct: { name: 'returnPct', label: 'Expected return (p.a.)' },
  years: { name: 'years', label: 'Years' },
  existingSavings: { name: 'existingSavings', label: 'Already saved' },
  inflationPct: { name: 'inflationPct', label: 'Inflation (p.a.)' },
} as const satisfies Record<string, { name: NumericInputName; label: string }>;
type InputKind = keyof typeof INPUTS;

const INFLATION_LABEL = "Show in today's ₹";

function useEditHandlers(name: NumericInputName) {
  const { editInput, settleEdit } = useStores().calculator.getState();
  const onChange = useCallback((value: number) => editInput(name, value), [editInput, name]);

  function onCommit(value: number) {
    onChange(value);
    settleEdit();
  }
  return { onChange, onCommit };
}

function CalculatorNumberInput({ kind }: { kind: InputKind }) {
  const { name, label } = INPUTS[kind];
  const value = useCalculator((state) => state.inputs[name]);
  return (
    <NumberInput
      label={label}
      limit={INPUT_LIMITS[kind]}
      value={value}
      {...useEditHandlers(name)}
    />
  );
}

function CalculatorSlider({ kind }: { kind: SliderKind }) {
  const { name, label } = INPUTS[kind];
  // During a drag the native slider moves its own thumb.
  const value = useCalculator(
    (state) => (state.isDragging ? state.settledInputs : state.inputs)[name],
  );
  const startDrag = useCalculator((state) => state.startDrag);

  return (
    <StepSlider
      label={label}
      steps={SLIDER_STEPS[kind]}
      value={value}
      valueText={formatQuantity(value, INPUT_LIMITS[kind].unit)}
      onDragStart={startDrag}
      {...useEditHandlers(name)}
    />
  );
}

function Field({ kind }: { kind: InputKind }) {
  return (
    <NumberField label={INPUTS[kind].label}>
      <CalculatorNumberInput kind={kind} />
    </NumberField>
  );
}

function FieldWithoutSlider({ kind }: { kind: InputKind }) {
  return (
    <View style={styles.fieldWithoutSlider}>
      <Field kind={kind} />
    </View>
  );
}

function FieldWithSlider({ kind }: { kind: SliderKind }) {
  return (
    <>
      <Field kind={kind} />
      <CalculatorSlider kind={kind} />
    </>
  );
}

export const InputsCard = memo(function InputsCard() {
  const { calculator } = useStores();
  const mode = useCalculator((state) => state.inputs.mode);
  const inflationOn = useCalculator((state) => state.inputs.inflationOn);

  function setInflationOn(isOn: boolean) {
    commitFocusedField();
    const { inputs, replaceInputs } = calculator.getState();
    replaceInputs({ ...inputs, inflationOn: isOn });
  }

  return (
    <Card style={styles.card}>
      <FieldWithSlider key={AMOUNT_KINDS[mode]} kind={AMOUNT_KINDS[mode]} />
      {mode === 'stepup' && <FieldWithSlider kind="stepUpPct" />}
      <FieldWithSlider kind="returnPct" />
      <FieldWithSlider kind="years" />
      {mode === 'goal' && <FieldWithoutSlider kind="existingSavings" />}
      <Divider />

      <SwitchRow accessibilityLabel={INFLATION_LABEL} isOn={inflationOn} onChange={setInflationOn}>
        <AppText color="secondaryText">{INFLATION_LABEL}</AppText>
      </SwitchRow>
      {inflationOn && <FieldWithoutSlider kind="inflationPct" />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 10, paddingBottom: 0 },
  fieldWithoutSlider: { paddingBottom: SPACING.sm },
});
