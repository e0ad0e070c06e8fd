import { type Ref, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { DateField } from '../../components/fields/DateField';
import { TextField, type TextFieldProps } from '../../components/fields/TextField';
import { Heading } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import type { SipForm } from './useSipForm';

/** In the order that the keyboard's Next key follows. */
const TEXT_FIELDS = [
  'name',
  'fundName',
  'monthlyAmount',
  'stepUpPct',
  'returnPct',
  'horizonYears',
  'currentValue',
] as const;
type TextFieldName = (typeof TEXT_FIELDS)[number];

const FIELD_PROPS: Record<TextFieldName, TextFieldProps> = {
  name: { label: 'Name', placeholder: 'What is it for?' },
  fundName: { label: 'Fund name (optional)', autoCapitalize: 'words', autoCorrect: false },
  monthlyAmount: {
    label: 'Monthly amount',
    prefix: '₹',
    keyboardType: 'number-pad',
    hint: 'The first instalment, before any step-up.',
  },
  stepUpPct: {
    label: 'Yearly step-up',
    suffix: '%',
    keyboardType: 'decimal-pad',
    hint: 'How much the amount rises after every 12 instalments.',
  },
  returnPct: { label: 'Expected return (p.a.)', suffix: '%', keyboardType: 'decimal-pad' },
  horizonYears: {
    label: 'Horizon',
    suffix: 'years',
    keyboardType: 'number-pad',
    hint: 'How long you plan to stay invested, from the start date.',
  },
  currentValue: {
    label: 'Current value (optional)',
    prefix: '₹',
    keyboardType: 'decimal-pad',
    hint: 'Today’s value in your statement or fund app.',
  },
};

export interface SipFieldsHandle {
  focusFirstError(): void;
}

export function SipFields({ form, ref }: { form: SipForm; ref: Ref<SipFieldsHandle> }) {
  const inputs = useRef(new Map<TextFieldName, TextInput | null>());

  useImperativeHandle(ref, () => ({
    focusFirstError() {
      const field = TEXT_FIELDS.find((name) => form.errors[name]);
      if (field) inputs.current.get(field)?.focus();
    },
  }));

  function renderField(field: TextFieldName) {
    const nextField = TEXT_FIELDS[TEXT_FIELDS.indexOf(field) + 1];
    return (
      <TextField
        {...FIELD_PROPS[field]}
        ref={(input) => {
          inputs.current.set(field, input);
        }}
        value={form.values[field]}
        note={form.notes[field]}
        error={form.getVisibleError(field)}
        onChangeText={(text) => form.changeField(field, text)}
        onBlur={() => form.handleFieldBlur(field)}
        returnKeyType={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextField && inputs.current.get(nextField)?.focus()}
      />
    );
  }

  return (
    <>
      <Card>
        <Heading>Your SIP</Heading>
        {renderField('name')}
        {renderField('fundName')}
        {renderField('monthlyAmount')}
        <DateField
          label="Start date"
          value={form.values.startDate}
          error={form.getVisibleError('startDate')}
          onChange={(date) => form.changeField('startDate', date)}
        />
        {renderField('stepUpPct')}
      </Card>
      <Card>
        <Heading>Where it is heading</Heading>
        {renderField('returnPct')}
        {renderField('horizonYears')}
        {renderField('currentValue')}
      </Card>
    </>
  );
}
