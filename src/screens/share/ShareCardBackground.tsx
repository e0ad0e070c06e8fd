import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { getProjection, listGrowthPoints } from '../../lib/calculations/projection';
import type { PlanInputs } from '../../types/models';

// The card's design size. `unit` converts it to points.
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;
export const FOOTER_HEIGHT = 64;

const BASELINE = CARD_HEIGHT - FOOTER_HEIGHT;
const CURVE_HEIGHT = 180;

function createGrowthPath(inputs: PlanInputs): string {
  const { finalValue } = getProjection(inputs);
  const points = listGrowthPoints(inputs).map(
    ({ year, value }) =>
      `${(year / inputs.years) * CARD_WIDTH} ${BASELINE - (value / finalValue) * CURVE_HEIGHT}`,
  );
  return `M${points.join('L')}`;
}

export function ShareCardBackground({ inputs, unit }: { inputs: PlanInputs; unit: number }) {
  const growthPath = createGrowthPath(inputs);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={CARD_WIDTH * unit}
        height={CARD_HEIGHT * unit}
        viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id="shareCard" x1="0.2" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor="#2C67B4" />
            <Stop offset="1" stopColor="#14335C" />
          </LinearGradient>
        </Defs>
        <Rect width={CARD_WIDTH} height={BASELINE} fill="url(#shareCard)" />
        <Path d={`${growthPath}V${BASELINE}H0Z`} fill="#7FC7A4" opacity={0.2} />
        <Path
          d={growthPath}
          fill="none"
          stroke="#7FC7A4"
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
