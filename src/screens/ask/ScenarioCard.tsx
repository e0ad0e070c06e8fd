import { View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Icon } from '../../components/shared/Icon';
import { StatRow } from '../../components/shared/Stat';
import { Touchable } from '../../components/shared/Touchable';
import { useOpenInCalculator } from '../../hooks/useOpenInCalculator';
import { getProjection } from '../../lib/calculations/projection';
import { formatRupeesShort } from '../../lib/format/rupees';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import type { PlanInputs } from '../../types/models';

export function ScenarioCard({ inputs }: { inputs: PlanInputs }) {
  const styles = useStyles();
  const openInCalculator = useOpenInCalculator();
  const { investedAmount, gainAmount } = getProjection(inputs);

  return (
    <View style={styles.card}>
      <StatRow
        stats={[
          {
            label: `Invested in ${inputs.years}y`,
            value: formatRupeesShort(investedAmount),
          },
          { label: 'Gains', value: formatRupeesShort(gainAmount), color: 'gain' },
        ]}
      />
      <Touchable
        accessibilityLabel="Open in Calculate"
        onPress={() => openInCalculator(inputs, null)}
        style={styles.link}
      >
        <AppText variant="small" weight="semibold" color="primary">
          Open in Calculate
        </AppText>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
