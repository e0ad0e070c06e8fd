import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';
import { selectHouseAd } from '../../lib/houseAds';
import { usePlans, useSips } from '../../state/AppContext';
import { AD_BANNER_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Row } from '../shared/Flex';
import { Touchable } from '../shared/Touchable';
import { Paragraph } from '../sheets/Paragraph';
import { Sheet } from '../sheets/Sheet';
import { useOpenSheet } from '../sheets/SheetHost';

/** Above this the headline would make the banner several lines tall. */
const MAX_HEADLINE_FONT_SCALE = 1.5;

interface HouseAdProps {
  isPersonalised: boolean;
  rotationIndex: number;
}

function AdReasonSheet({ isPersonalised }: Pick<HouseAdProps, 'isPersonalised'>) {
  return (
    <Sheet title="Why this ad?">
      {isPersonalised ? (
        <Paragraph title="It is personalised">
          You allowed personalised ads, so Boond picked it from the number of plans and SIPs you
          keep. Nothing left this phone.
        </Paragraph>
      ) : (
        <Paragraph title="It is not personalised">
          Everyone sees the same ads for Boond Pro in the same order. Nothing about you was used.
        </Paragraph>
      )}
      <Paragraph title="Your choices">
        Change this under Ad tracking in Settings. Boond Pro removes ads altogether.
      </Paragraph>
    </Sheet>
  );
}

export function HouseAd({ isPersonalised, rotationIndex }: HouseAdProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { isCompact, fontScale } = useLayout();
  const savedPlanCount = usePlans((state) => state.rows.length);
  const trackedSipCount = useSips((state) => state.rows.length);
  const headline = selectHouseAd(
    rotationIndex,
    isPersonalised ? { savedPlanCount, trackedSipCount } : null,
  );

  return (
    <Row style={styles.banner}>
      <Touchable
        accessibilityLabel="Why this ad?"
        onPress={() => openSheet(<AdReasonSheet isPersonalised={isPersonalised} />)}
        style={styles.label}
      >
        <Badge label="Ad" tone="milestone" icon="information-circle-outline" />
      </Touchable>
      <Touchable
        accessibilityLabel={`Ad: ${headline}. Get Pro`}
        onPress={() => navigation.navigate('Paywall')}
        style={styles.content}
      >
        {fontScale <= MAX_HEADLINE_FONT_SCALE && (
          <AppText
            variant={isCompact ? 'caption' : 'small'}
            color="secondaryText"
            style={styles.headline}
          >
            {headline}
          </AppText>
        )}
        <AppText variant="small" weight="semibold" color="primary">
          Get Pro
        </AppText>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    minHeight: AD_BANNER_HEIGHT,
    alignItems: 'stretch',
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  label: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  headline: { flex: 1 },
}));
