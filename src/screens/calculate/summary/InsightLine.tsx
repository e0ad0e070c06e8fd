import { useState } from 'react';
import { Row } from '../../../components/shared/Flex';
import { Icon } from '../../../components/shared/Icon';
import { TextWithAmounts } from '../../../components/shared/TextWithAmounts';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { getProjection } from '../../../lib/calculations/projection';
import { describeMilestone, listInsights, MAX_INSIGHT_LENGTH } from '../../../lib/insights';
import { useCalculator, useStores } from '../../../state/AppContext';
import { RADII, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { TEXT_VARIANTS } from '../../../theme/typography';
import type { PlanInputs } from '../../../types/models';
import { useMilestoneEffects } from '../useMilestoneEffects';

/** The mean character width of the line's text style, allowing for word wrap. */
const CHARACTER_WIDTH = 7;
/** The icon, the gap and the padding beside the text. */
const DECORATION_WIDTH = 38;
const VERTICAL_PADDING = SPACING.xxs;

/** The insight that the user tapped through to. It holds only for the same `inputs`. */
interface InsightSelection {
  inputs: PlanInputs | null;
  index: number;
}

export function useInsightSelection() {
  const { calculator } = useStores();
  const [selection, setSelection] = useState<InsightSelection>({ inputs: null, index: 0 });

  function selectNextInsight() {
    const { inputs } = calculator.getState();
    setSelection({ inputs, index: selection.inputs === inputs ? selection.index + 1 : 1 });
  }
  return { selection, selectNextInsight };
}

function InsightText({
  selection,
  firstLine,
}: {
  selection: InsightSelection;
  firstLine?: string;
}) {
  const isSelected = useCalculator((state) => state.inputs === selection.inputs);
  const text = useCalculator(({ inputs }) => {
    const lines = listInsights(inputs, getProjection(inputs));
    if (firstLine) lines.unshift(firstLine);
    return lines[inputs === selection.inputs ? selection.index % lines.length : 0];
  });
  useAnnouncement(isSelected ? text : null);

  return <TextWithAmounts variant="small">{text ?? ''}</TextWithAmounts>;
}

/** Always as tall as the longest insight. */
export function InsightLine({ selection }: { selection: InsightSelection }) {
  const styles = useStyles();
  const { cardContentWidth, fontScale } = useLayout();
  const { highlightedMilestone } = useMilestoneEffects();
  const maxTextWidth = MAX_INSIGHT_LENGTH * CHARACTER_WIDTH * fontScale;
  const lineCount = Math.ceil(maxTextWidth / (cardContentWidth - DECORATION_WIDTH));
  const minHeight = lineCount * TEXT_VARIANTS.small.lineHeight * fontScale + 2 * VERTICAL_PADDING;

  return (
    <Row gap="xs" style={[styles.line, highlightedMilestone && styles.highlighted, { minHeight }]}>
      <Icon name="sparkles" size={18} color="milestoneAccent" />
      <InsightText
        selection={selection}
        firstLine={highlightedMilestone && describeMilestone(highlightedMilestone)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  line: {
    marginHorizontal: -SPACING.xxs,
    paddingHorizontal: 10,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADII.control,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
  },
  highlighted: { backgroundColor: colors.milestoneContainer },
}));
