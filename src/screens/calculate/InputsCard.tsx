import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '../../components/fields/NumberField';
import { StepSlider } from '../../components/fields/StepSlider';
import { AppText } from '../../components/shared/AppText';
import { Card, Divider } from '../../components/shared/Card';
import { commitFocusedField } from '../../components/shared/focus';
import { SwitchRow } from '../../components/shared/SwitchRow';
import { formatQuantity } from '../../lib/format/quantities';
import { AMOUNT_KINDS, INPUT_LIMITS } from '../../lib/limits';
import { SLIDER_STEPS, type SliderKind } from '../../lib/sliderSteps';
import { useCalculator, useStores } from '../../state/AppContext';
import type { NumericInputName } from '../../state/calculatorStore';
import { SPACING } from '../../theme/metrics';

const INPUTS = {
  monthlyAmount: { name: 'amount', label: 'Monthly amount' },
  lumpSum: { name: 'amount', label: 'One-time amount' },
  target: { name: 'amount', label: 'Target amount' },
  stepUpPct: { name: 'stepUpPct', label: 'Yearly step-up' },
  returnPct: { name: 'returnPct', label: 'Expected return (p.a.)' },
  years: { name: 'years', label: 'Years' },
  existingSavings: { name: 'existingSavings', label: 'Already saved' },
  inflationPct: { name: 'inflationPct', label: 'Inflation (p.a.)' },
} as const satisfies Record<string, { name: NumericInputName; label: string }>;
type InputKind = keyof typeof INPUTS;

const INFLATION_LABEL = 'Show in today’s ₹';

function useCalculatorInput(kind: InputKind) {
  const { name, label } = INPUTS[kind];
  const value = useCalculator((state) => state.inputs[name]);
  const { editInput, settleEdit } = useStores().calculator.getState();
  const onChange = useCallback(
    (nextValue: number) => editInput(name, nextValue),
    [editInput, name],
  );

  function onCommit(nextValue: number) {
    onChange(nextValue);
    settleEdit();
  }
  return { label, value, onChange, onCommit };
}

function FieldInput({ kind }: { kind: InputKind }) {
  return (
    <View style={styles.fieldWithoutSlider}>
      <NumberField {...useCalculatorInput(kind)} limit={INPUT_LIMITS[kind]} />
    </View>
  );
}

function SliderInput({ kind }: { kind: SliderKind }) {
  const input = useCalculatorInput(kind);
  const startDrag = useCalculator((state) => state.startDrag);
  const limit = INPUT_LIMITS[kind];
  return (
    <View>
      <NumberField {...input} limit={limit} />
      <StepSlider
        {...input}
        steps={SLIDER_STEPS[kind]}
        valueText={formatQuantity(input.value, limit.unit)}
        onDragStart={startDrag}
      />
    </View>
  );
}

export function InputsCard() {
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
      <SliderInput key={AMOUNT_KINDS[mode]} kind={AMOUNT_KINDS[mode]} />
      {mode === 'stepup' && <SliderInput kind="stepUpPct" />}
      <SliderInput kind="returnPct" />
      <SliderInput kind="years" />
      {mode === 'goal' && <FieldInput kind="existingSavings" />}
      <Divider />
      <View style={styles.switch}>
        <SwitchRow
          accessibilityLabel={INFLATION_LABEL}
          isOn={inflationOn}
          onChange={setInflationOn}
        >
          <AppText color="secondaryText">{INFLATION_LABEL}</AppText>
        </SwitchRow>
      </View>
      {inflationOn && <FieldInput kind="inflationPct" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm, paddingBottom: 0 },
  fieldWithoutSlider: { paddingBottom: SPACING.sm },
  switch: { paddingVertical: 2 },
});
