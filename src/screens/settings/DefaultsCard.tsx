import { NumberField, NumberInput } from '../../components/fields/NumberField';
import { Caption, Heading } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import { Column } from '../../components/shared/Flex';
import { INPUT_LIMITS } from '../../lib/limits';
import { useSetting } from '../../state/AppContext';
import { useSavePreferences } from './useSavePreferences';

const DEFAULT_FIELDS = [
  { name: 'defaultAmount', label: 'Monthly amount', limit: INPUT_LIMITS.monthlyAmount },
  { name: 'defaultReturn', label: 'Expected return (p.a.)', limit: INPUT_LIMITS.returnPct },
  { name: 'defaultYears', label: 'Years', limit: INPUT_LIMITS.years },
  { name: 'defaultInflation', label: 'Inflation (p.a.)', limit: INPUT_LIMITS.inflationPct },
] as const;

function DefaultField({ name, label, limit }: (typeof DEFAULT_FIELDS)[number]) {
  const savedValue = useSetting(name);
  const savePreferences = useSavePreferences();

  function saveValue(value: number) {
    if (value !== savedValue) void savePreferences({ [name]: value });
  }
  return (
    <NumberField label={label}>
      <NumberInput label={label} limit={limit} value={savedValue} onCommit={saveValue} />
    </NumberField>
  );
}

export function DefaultsCard() {
  return (
    <Card>
      <Column>
        <Heading>Default inputs</Heading>
        <Caption>What Calculate starts with.</Caption>
      </Column>
      <Column gap="xs">
        {DEFAULT_FIELDS.map((field) => (
          <DefaultField key={field.name} {...field} />
        ))}
      </Column>
    </Card>
  );
}
