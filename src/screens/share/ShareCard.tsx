import { StyleSheet, View } from 'react-native';
import { CompanionDrawing } from '../../components/companion/CompanionDrawing';
import { AppText, type AppTextProps } from '../../components/shared/AppText';
import { Row } from '../../components/shared/Flex';
import { ESTIMATES_NOTE } from '../../lib/format/plan';
import { describeShareCard } from '../../lib/format/shareCard';
import { estimateWidthInEm } from '../../theme/typography';
import type { PlanInputs } from '../../types/models';
import { CARD_HEIGHT, CARD_WIDTH, FOOTER_HEIGHT, ShareCardBackground } from './ShareCardBackground';

const MARGIN = 24;
const MAX_HEADLINE_SIZE = 56;

function CardText({ size, style, ...textProps }: AppTextProps & { size: number }) {
  return (
    <AppText
      allowFontScaling={false}
      weight="semibold"
      {...textProps}
      style={[{ color: '#FFFFFF', fontSize: size, lineHeight: size * 1.25 }, style]}
    />
  );
}

/** Looks the same in every theme and text size: each length is a multiple of `width`. */
export function ShareCard({ inputs, width }: { inputs: PlanInputs; width: number }) {
  const { label, headline, detail, tags } = describeShareCard(inputs);
  const unit = width / CARD_WIDTH;
  const headlineSize = Math.min(
    MAX_HEADLINE_SIZE,
    (CARD_WIDTH - 2 * MARGIN) / estimateWidthInEm(headline),
  );

  return (
    <View accessible style={[styles.card, { width, height: CARD_HEIGHT * unit }]}>
      <ShareCardBackground inputs={inputs} unit={unit} />
      <View style={[styles.companion, { left: 16 * unit, bottom: (FOOTER_HEIGHT + 8) * unit }]}>
        <CompanionDrawing mood="celebrating" size={150 * unit} />
      </View>

      <View style={{ padding: MARGIN * unit }}>
        <CardText size={13 * unit} style={[styles.label, { letterSpacing: unit }]}>
          {label}
        </CardText>
        <CardText size={headlineSize * unit} style={styles.headline}>
          {headline}
        </CardText>
        <CardText size={17 * unit} weight="regular">
          {detail}
        </CardText>
        <Row wrap style={{ gap: 6 * unit, marginTop: 14 * unit }}>
          {tags.map((tag) => (
            <View
              key={tag}
              style={[
                styles.tag,
                { paddingHorizontal: 10 * unit, height: 26 * unit, borderRadius: 13 * unit },
              ]}
            >
              <CardText size={12.5 * unit}>{tag}</CardText>
            </View>
          ))}
        </Row>
      </View>

      <Row
        style={[styles.footer, { height: FOOTER_HEIGHT * unit, paddingHorizontal: MARGIN * unit }]}
      >
        <View>
          <CardText size={18 * unit}>Boond</CardText>
          <CardText size={12 * unit} weight="regular" style={styles.muted}>
            SIP Planner
          </CardText>
        </View>
        <CardText size={11.5 * unit} weight="regular" style={styles.muted}>
          {ESTIMATES_NOTE}
        </CardText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', backgroundColor: '#0E2545' },
  companion: { position: 'absolute' },
  label: { color: '#E9F1FB', textTransform: 'uppercase' },
  headline: { color: '#FFD35C' },
  tag: { justifyContent: 'center', backgroundColor: 'rgba(255, 255, 255, 0.14)' },
  footer: { justifyContent: 'space-between' },
  muted: { color: '#BFD7F2' },
});
